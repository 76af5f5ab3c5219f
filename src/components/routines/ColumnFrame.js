import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import ColumnHeader from './ColumnHeader';
import Placed from './Placed';

/** A column's surface and header. Its tasks lie on top of it, so that they can leave it. */
const ColumnFrame = ({ column, start, owner, tasks, section, metrics }) => {
  const styles = useStyles();
  const size = { width: metrics.columnWidth, padding: metrics.padding };
  return (
    <Placed group="columns" name={column} start={start} style={[styles.frame, size]}>
      <ColumnHeader key={section} owner={owner} tasks={tasks} metrics={metrics} />
    </Placed>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    frame: { borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: shadow },
  }),
);

export default memo(ColumnFrame);
