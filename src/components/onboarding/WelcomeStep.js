import { Platform, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useSubmit } from '../../hooks/useSubmit';
import { loadSampleFamily } from '../../redux/slices/sample/sampleFamily';
import { usePickBackup } from '../backup/usePickBackup';
import Button from '../common/Button';
import Label from '../common/Label';
import Notice from '../common/Notice';
import Row from '../common/Row';
import FamilyNameForm from '../family/FamilyNameForm';
import { usePickInvitation } from '../sharing/useSharing';

const WelcomeStep = ({ answers, onDone }) => {
  const dispatch = useDispatch();
  const { submit, isBusy, error } = useSubmit();
  const pickInvitation = usePickInvitation();
  const pickBackup = usePickBackup();
  return (
    <>
      <Label tone="quiet">
        Everyone’s week, routines, shopping and meals on one screen. There is no account, and your
        family’s data stays with you.
      </Label>
      <FamilyNameForm
        initialName={answers.familyName}
        submitLabel="Continue"
        onSubmit={(familyName) => onDone({ familyName })}
      />
      {error && <Notice message={error.message} />}
      <Row wrap style={styles.others}>
        <Button kind="plain" label="Join a family" onPress={pickInvitation} />
        <Button kind="plain" label="Restore a copy" onPress={pickBackup} />
        {Platform.OS === 'web' && (
          <Button
            kind="plain"
            label="Try a sample family"
            disabled={isBusy}
            onPress={() => submit(() => dispatch(loadSampleFamily()))}
          />
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ others: { justifyContent: 'center' } });

export default WelcomeStep;
