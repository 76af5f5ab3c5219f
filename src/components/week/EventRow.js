import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { daysAndTimes, describeEvent } from '../../domain/calendar/eventText';
import { companionsOf, describeCompany, peopleIn } from '../../domain/family/company';
import { EVERYONE } from '../../domain/family/members';
import { useTheme } from '../../hooks/useTheme';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { inkOf, tintOf } from '../../utils/color';
import { leftToRight } from '../../utils/direction';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';
import ConflictBadge from './ConflictBadge';
import Faces from './Faces';

const FACE_SIZE = 24;

/** From this text size on, the time stands above the title, which needs the whole width. */
const STACKED_FROM = 1.4;

/** The width of the times that lead the rows, so that the titles line up. */
export const timeWidth = (hour12) => (hour12 ? 68 : 51);

/** How the planner and the lists name an event to a screen reader. */
export const describeInFull = (event, members, hour12) =>
  describeEvent(
    event,
    daysAndTimes(event, hour12),
    describeCompany(event, members),
    event.location,
  );

/**
 * An event as a tinted card, led by `when` and `whenBelow`. Seen as one `person`'s, it has their
 * colour and shows who comes along.
 */
const EventRow = ({ event, when, whenBelow, whenWidth, person, hasConflict, onOpen }) => {
  const theme = useTheme();
  const members = useSelector(selectMembers);
  const hour12 = useSelector(selectHour12);
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale >= STACKED_FROM;
  const people = peopleIn(event, members);
  const { color } = person ?? people[0];
  const faces = person ? companionsOf(event, person, members) : people;
  const details = [describeCompany(event, members), event.location].filter(Boolean).join(' · ');

  const time = (
    <Label
      bold
      size="small"
      style={[
        { color: inkOf(color, theme) },
        !isStacked && { minWidth: (whenWidth ?? timeWidth(hour12)) * fontScale },
      ]}
    >
      {when}
      {whenBelow && (
        <Label size="small" tone="quiet">{`${isStacked ? '  ' : '\n'}${whenBelow}`}</Label>
      )}
    </Label>
  );

  return (
    <Tap
      testID="event-row"
      aria-label={describeInFull(event, members, hour12)}
      onPress={() => onOpen(event)}
      style={[styles.card, { backgroundColor: tintOf(color, theme) }]}
    >
      {!isStacked && time}
      <View style={[styles.words, !isStacked && styles.besideTime]}>
        {isStacked && time}
        <Label bold style={styles.title}>
          {event.title}
        </Label>
        <Label size="small" tone="quiet" numberOfLines={2}>
          {leftToRight(details)}
          {event.repeats && '\u00a0\u00a0'}
          {event.repeats && <Icon name="repeat" size={13} tone="quiet" />}
        </Label>
      </View>
      <Faces people={faces.filter((one) => one !== EVERYONE)} size={FACE_SIZE} />
      {hasConflict && <ConflictBadge size={FACE_SIZE} style={styles.badge} />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1, minWidth: 0, marginRight: SPACE.xs },
  besideTime: { marginLeft: SPACE.xs },
  title: { alignSelf: 'flex-start', maxWidth: '100%' },
  badge: { marginLeft: SPACE.xs },
});

export default memo(EventRow);
