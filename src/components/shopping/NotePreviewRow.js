import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme';
import { describePreviewed } from '../../domain/shopping/notePreview';
import CheckRow from '../common/CheckRow';
import Notice from '../common/Notice';

const QUOTED_LENGTH = 16;

/** An item found in a pasted note. One with a `problem` cannot be chosen. */
const NotePreviewRow = ({ item, isChosen, onChoose }) => {
  if (item.problem) {
    const start = [...item.title].slice(0, QUOTED_LENGTH).join('');
    return <Notice message={`“${start}…” is left out. ${item.problem}`} style={styles.notice} />;
  }
  return (
    <CheckRow
      label={item.title}
      detail={describePreviewed(item)}
      checked={isChosen}
      onChange={(checked) => onChoose(item.key, checked)}
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  notice: { marginVertical: SPACE.xs },
});

export default memo(NotePreviewRow);
