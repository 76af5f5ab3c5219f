import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeProblem } from '../../api/storage';
import { SPACE } from '../../config/theme';
import {
  saveRequested,
  selectIsFull,
  selectReadProblems,
  selectSaveError,
} from '../../redux/records/storageSlice';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';
import { useMakeRoom } from '../../hooks/useMakeRoom';

/** Tells of a failed save, or else of the first thing that could not be read. */
const StorageNotices = () => {
  const dispatch = useDispatch();
  const saveError = useSelector(selectSaveError);
  const isFull = useSelector(selectIsFull);
  const makeRoom = useMakeRoom();
  const problems = useSelector(selectReadProblems);
  const [dismissed, setDismissed] = useState([]);
  const retry = { label: 'Try again', onPress: () => dispatch(saveRequested()) };

  if (saveError) {
    return (
      <Notice message={`Not saved. ${saveError}`} style={styles.notice}>
        <Row wrap>
          <Button {...retry} />
          {isFull && <Button {...makeRoom} />}
        </Row>
      </Notice>
    );
  }

  const type = Object.keys(problems).find((one) => !dismissed.includes(one));
  if (!type) return null;
  const dismiss = { label: 'OK', onPress: () => setDismissed([...dismissed, type]) };
  return (
    <Notice
      message={describeProblem(type, problems[type])}
      action={problems[type] === 'unavailable' ? retry : dismiss}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({ notice: { margin: SPACE.s } });

export default StorageNotices;
