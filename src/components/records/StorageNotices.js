import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeProblem } from '../../api/storage';
import { SPACE } from '../../config/theme';
import {
  saveRequested,
  selectReadProblems,
  selectSaveError,
} from '../../redux/records/storageSlice';
import Notice from '../common/Notice';

/** Tells of a failed save, or else of the first thing that could not be read. */
const StorageNotices = () => {
  const dispatch = useDispatch();
  const saveError = useSelector(selectSaveError);
  const problems = useSelector(selectReadProblems);
  const [dismissed, setDismissed] = useState([]);
  const retry = { label: 'Try again', onPress: () => dispatch(saveRequested()) };

  if (saveError) {
    return <Notice message={`Not saved. ${saveError}`} action={retry} style={styles.notice} />;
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
