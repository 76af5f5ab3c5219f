import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { describeEvent, timesOnDay } from '../../domain/calendar/eventText';
import { fitChips, notesOf, stagesOf } from '../../domain/today/dayPlan';
import { NAME_GAP } from '../../domain/today/room';
import { themedStyles, useIsTablet, useTheme } from '../../hooks/useTheme';
import { selectNow } from '../../redux/slices/clock/clockSlice';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { weekReset } from '../../redux/slices/week/weekSlice';
import { tintOf } from '../../utils/color';
import { leftToRight } from '../../utils/direction';
import { textWidth } from '../../utils/fitText';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import Tap from '../common/Tap';
import ConflictBadge from '../week/ConflictBadge';

const TONES = { over: 'quiet', current: 'onFill', later: 'text', allDay: 'text' };

const EventChip = memo(function EventChip({ event, stage, note, hasConflict, color, sizes }) {
  const styles = useStyles();
  const theme = useTheme();
  const { navigate } = useNavigation();
  const lines = useIsTablet() ? 1 : 2;
  const isOver = stage === 'over';
  const fill = stage === 'current' ? color : tintOf(color, theme);
  const tone = TONES[stage];
  return (
    <Tap
      testID={`${stage}-chip`}
      aria-label={describeEvent({ ...event, conflict: hasConflict }, note, isOver && 'over')}
      onPress={() => navigate('EventEditor', { eventKey: event.key, isOverToday: true })}
      style={[
        styles.chip,
        { minHeight: sizes.height, paddingHorizontal: sizes.padding - 1 },
        !isOver && { backgroundColor: fill, borderColor: fill },
      ]}
    >
      <Label
        bold={!isOver}
        tone={tone}
        numberOfLines={lines}
        style={{ fontSize: isOver ? sizes.over : sizes.title }}
      >
        {event.title}
      </Label>
      <Label tone={tone} numberOfLines={lines} style={{ fontSize: sizes.note }}>
        {leftToRight(note)}
      </Label>
      {hasConflict && (
        <ConflictBadge testID="conflict-mark" size={isOver ? 18 : 24} style={styles.badge} />
      )}
    </Tap>
  );
});

/**
 * One person's events today, as chips in the `room` that a row has. `clashing` holds those that
 * double-book them. A minute's tick draws the row again only when an event starts or ends.
 */
const PersonPlan = ({ person, events, clashing, day, room, isFirst }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const isTablet = useIsTablet();
  const members = useSelector(selectMembers);
  const hour12 = useSelector(selectHour12);
  const stages = useSelector((state) => stagesOf(events, day, selectNow(state)), shallowEqual);

  const { sizes } = room;
  const nameRoom = room.nameWidth - sizes.avatar - NAME_GAP - SPACE.xs;
  const fitsLarge = !isTablet || textWidth(person.name, sizes.name * room.fontScale) <= nameRoom;
  const chips = events.map((event, index) => ({
    event,
    stage: stages[index],
    ...notesOf(event, stages[index], { person, members, day, hour12 }),
  }));
  const { shown, more } = fitChips(chips, room);
  const hidesConflict = chips.some(
    ({ event, stage }) =>
      stage !== 'over' && clashing.has(event) && !shown.some((chip) => chip.event === event),
  );
  const summary = events.map((event) =>
    describeEvent(
      { ...event, conflict: clashing.has(event) },
      timesOnDay(event, day, hour12),
      event.location,
    ),
  );

  function openWeek() {
    dispatch(weekReset());
    navigate('Week');
  }

  // A button cannot hold buttons, so the name stands for the row with keyboards and screen readers.
  return (
    <Tap
      testID="person-row"
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={openWeek}
      style={[
        styles.row,
        (isTablet || events.length === 0) && styles.sideBySide,
        !isFirst && styles.divided,
      ]}
    >
      <Tap
        aria-label={`${person.name}: ${summary.join('; ') || 'free today'}`}
        onPress={openWeek}
        style={[styles.person, isTablet && { width: room.nameWidth }]}
      >
        <Avatar person={person} size={sizes.avatar} />
        <Label
          bold
          numberOfLines={2}
          style={[styles.name, { fontSize: fitsLarge ? sizes.name : sizes.text }]}
        >
          {person.name}
        </Label>
      </Tap>
      <View
        style={[
          styles.chips,
          { gap: sizes.gap },
          isTablet && styles.beside,
          room.lines > 1 && styles.wrapping,
        ]}
      >
        {shown.map(({ event, stage, note }) => (
          <EventChip
            key={event.key}
            {...{ event, stage, note }}
            hasConflict={clashing.has(event)}
            color={person.color}
            sizes={sizes}
          />
        ))}
        {more > 0 && (
          <Tap
            aria-label={`+${more} more for ${person.name}${hidesConflict ? ', conflict' : ''}`}
            onPress={() => navigate('Day', { day: day.day, personId: person.id })}
            style={[styles.chip, styles.count, { minWidth: sizes.count, minHeight: sizes.height }]}
          >
            <Label bold size="large">{`+${more}`}</Label>
            {hidesConflict && (
              <ConflictBadge testID="conflict-mark" size={24} style={styles.badge} />
            )}
          </Tap>
        )}
        {events.length === 0 && (
          <Label tone="quiet" style={[{ fontSize: sizes.text }, !isTablet && styles.free]}>
            Free today
          </Label>
        )}
      </View>
    </Tap>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexGrow: 1, paddingVertical: SPACE.s, outlineWidth: 0, outlineStyle: 'solid' },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    divided: { borderTopWidth: 1, borderColor: colors.line },
    person: {
      flexShrink: 1,
      minWidth: TOUCH_SIZE,
      minHeight: TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: NAME_GAP,
      paddingRight: SPACE.xs,
    },
    name: { flexShrink: 1, minWidth: 0 },
    chips: { flexDirection: 'row' },
    beside: { flex: 1 },
    wrapping: { flexWrap: 'wrap' },
    chip: {
      flexShrink: 1,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: 3,
      borderWidth: 1,
      borderColor: colors.line,
      borderRadius: RADIUS.card,
    },
    count: { flexShrink: 0, alignItems: 'center', borderColor: colors.outline },
    badge: { position: 'absolute', top: -9, right: -9 },
    free: { marginLeft: SPACE.s },
  }),
);

export default PersonPlan;
