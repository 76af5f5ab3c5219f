import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeParticipant } from '../../domain/sharing/participants';
import { useAsk, useAttempt } from '../../hooks/useFeedback';
import { records } from '../../redux/records';
import { selectHour12 } from '../../redux/slices/settings/settings';
import {
  identifyDevice,
  renameDevice,
  selectDeviceId,
  selectParticipants,
  selectSharing,
} from '../../redux/slices/sharing/sharingSlice';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import NameAdder from '../common/NameAdder';
import Row from '../common/Row';

const Participant = ({ participant }) => {
  const { id, name } = participant;
  const dispatch = useDispatch();
  const ask = useAsk();
  const isThisDevice = useSelector(selectDeviceId) === id;
  const heardAt = useSelector(selectSharing).heardAt[id];
  const hour12 = useSelector(selectHour12);

  async function remove() {
    const isSure = await ask({
      title: `Remove ${name} from the list?`,
      message:
        'This only tidies the list. To shut a device out, stop sharing the calendar with it in the calendar app.',
      choices: [{ label: 'Remove', kind: 'danger' }],
    });
    if (isSure) dispatch(records.participants.removed(id));
  }

  return (
    <Row>
      <View style={styles.text}>
        <Label>{name}</Label>
        <Label size="small" tone="quiet">
          {describeParticipant(participant, { isThisDevice, heardAt, hour12 })}
        </Label>
      </View>
      {!isThisDevice && (
        <Button iconOnly icon="trash-outline" label={`Remove ${name}`} onPress={remove} />
      )}
    </Row>
  );
};

const Participants = () => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const participants = useSelector(selectParticipants);
  const hasAny = participants.length > 0;

  useEffect(() => {
    if (hasAny) attempt(identifyDevice());
  }, [hasAny, attempt]);

  if (!hasAny) return null;
  return (
    <Card title="Participants">
      {participants.map((participant) => (
        <Participant key={participant.id} participant={participant} />
      ))}
      <NameAdder
        label="This device’s name"
        buttonLabel="Rename"
        onAdd={(name) => dispatch(renameDevice(name))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });

export default Participants;
