import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme';
import { capitalised } from '../../utils/text';
import CheckRow from '../common/CheckRow';

/** An item found in a pasted note. One with a `problem` cannot be chosen. */
const NotePreviewRow = ({ item, isChosen, onChoose }) => (
  <CheckRow
    label={item.title}
    detail={
      item.problem ?? `${capitalised(item.category)}${item.isRepeat ? ' · already listed' : ''}`
    }
    disabled={Boolean(item.problem)}
    checked={isChosen}
    onChange={(checked) => onChoose(item.key, checked)}
    style={styles.row}
  />
);

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });

export default memo(NotePreviewRow);
