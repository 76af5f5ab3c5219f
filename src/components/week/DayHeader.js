import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GRID_TEXT } from '../../config/week';
import { widenedByTap } from '../../domain/week/columns';
import { textWidth } from '../../utils/fitText';
import { isSame } from '../../utils/collections';
import { formatDay } from '../../utils/format';
import Tap from '../common/Tap';
import GridText from './GridText';

const HEADS_HEIGHT = 19;

/** The date as `[text, size]`. The longest date decides, so that days of one width look alike. */
function dateIn({ width, isWide }, weekday, number, textScale) {
  const fits = (longest, size) => textWidth(longest, size * textScale) < width - 4;
  if (isWide && fits('Wednesday 28', 18)) return [`${weekday} ${number}`, 18 * textScale];
  if (fits('Wed 28', 16)) return [`${weekday.slice(0, 3)} ${number}`, 16 * textScale];
  const letters = fits('Wed', 12) ? 3 : 2;
  return [`${weekday.slice(0, letters)}\n${number}`, Math.min(12 * textScale, width / 2)];
}

/** A member's name over their column, or their initial where that has no room. */
const LaneHead = ({ lane: { person, left, width }, view }) => {
  const fontSize = GRID_TEXT.note[0] * view.textScale;
  const fits = (text) => textWidth(text, fontSize) <= width;
  const { ink: color, line: borderColor } = view.palette[person.id];
  return (
    <GridText
      style={[styles.head, { left: left + 1, width: width - 1, fontSize, color, borderColor }]}
    >
      {[person.name, view.initialsOf(person)].find(fits)}
    </GridText>
  );
};

/** A day's date, and on a wide day the heads of its columns. A tap widens the day, or goes back. */
const DayHeader = ({ day, isToday, column, lanes, index, leavesRoomForHeads, view }) => {
  const { theme, textScale, actions } = view;
  const { left, width, isWide } = column;
  const fullDate = formatDay(day);
  const [weekday, number] = fullDate.split(' ');
  const [date, fontSize] = dateIn(column, weekday, number, textScale);
  const color = isToday ? theme.colors.accent : theme.colors.text;
  const box = {
    left,
    width,
    height: view.headerHeight,
    paddingBottom: leavesRoomForHeads ? (HEADS_HEIGHT - 3) * textScale : 0,
    borderColor: theme.colors.dayLine,
  };
  return (
    <Tap
      aria-label={isToday ? `${fullDate}, today` : fullDate}
      aria-expanded={isWide}
      onPress={() => actions.widenDay(widenedByTap(index, isWide, view))}
      style={[styles.header, box]}
    >
      <GridText style={[styles.date, { fontSize, color }]}>{date}</GridText>
      {lanes.map((lane) => (
        <LaneHead key={lane.person.id} lane={lane} view={view} />
      ))}
    </Tap>
  );
};

const styles = StyleSheet.create({
  header: { position: 'absolute', justifyContent: 'center', borderLeftWidth: 1 },
  date: { textAlign: 'center' },
  head: { position: 'absolute', bottom: 0, borderBottomWidth: 3, textAlign: 'center' },
});

export default memo(DayHeader, isSame);
