import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';

/** The bare surfaces of a row of columns. The tasks lie on top, so that they can leave them. */
const ColumnBodies = ({ columns, rowHeight, metrics }) => {
  const styles = useStyles();
  const { headerHeight, left, gap, columnWidth } = metrics;
  return (
    <View style={[styles.row, { height: rowHeight - headerHeight, paddingLeft: left, gap }]}>
      {columns.map(({ owner }) => (
        <View key={owner.id} style={[styles.body, { width: columnWidth }]} />
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingBottom: SPACE.m },
    body: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
  }),
);

export default ColumnBodies;
