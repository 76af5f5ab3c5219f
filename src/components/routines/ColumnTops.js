import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import ColumnHeader from './ColumnHeader';

/** The heads of a row of columns. They are opaque, since the tasks scroll away under them. */
const ColumnTops = ({ columns, metrics }) => {
  const styles = useStyles();
  const { headerHeight, left, gap, columnWidth, padding } = metrics;
  return (
    <View style={[styles.row, { height: headerHeight, paddingLeft: left, gap }]}>
      {columns.map((column) => (
        <View
          key={column.owner.id}
          style={[
            styles.top,
            { width: columnWidth, paddingTop: padding, paddingHorizontal: padding },
          ]}
        >
          <ColumnHeader column={column} metrics={metrics} />
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      paddingTop: SPACE.xs,
      overflow: 'hidden',
      backgroundColor: colors.background,
    },
    top: {
      paddingBottom: SPACE.s,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
  }),
);

export default ColumnTops;
