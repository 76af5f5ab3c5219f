import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { LIST_ROW } from '../../config/week';
import Label from '../common/Label';
import Tap from '../common/Tap';

/** A line of a day's list: when, a coloured bar, what and where, any marks (its children), and whose. */
const TimedRow = ({ times: [first, second], title, place, aside, colors, children, ...props }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Tap style={styles.row} {...props}>
      <Label bold size="caption" style={[styles.note, { width: LIST_ROW.timeWidth * fontScale }]}>
        {first}
        {second && <Label size="caption" tone="quiet">{`\n${second}`}</Label>}
      </Label>
      <View style={[styles.bar, { backgroundColor: colors.bar }]} />
      <View style={styles.words}>
        <Label bold style={styles.title}>
          {title}
        </Label>
        {Boolean(place) && (
          <Label size="small" tone="quiet" numberOfLines={1} style={styles.note}>
            {place}
          </Label>
        )}
      </View>
      {children}
      <Label bold size="small" style={[styles.note, styles.aside, { color: colors.aside }]}>
        {aside}
      </Label>
    </Tap>
  );
};

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: LIST_ROW.paddingY,
  },
  bar: { width: LIST_ROW.barWidth, alignSelf: 'stretch', borderRadius: RADIUS.round },
  words: { flex: 1 },
  title: { lineHeight: LIST_ROW.lineHeights.title },
  note: { lineHeight: LIST_ROW.lineHeights.note },
  aside: { maxWidth: `${100 * LIST_ROW.namesShare}%`, textAlign: 'right' },
});

export default TimedRow;
