import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { listConflicts } from '../../domain/calendar/conflicts';
import { peopleIn } from '../../domain/family/company';
import { plansOf, previewOf, SEPARATOR } from '../../domain/today/dayPlan';
import { roomOf, TOMORROW_HEIGHT } from '../../domain/today/room';
import { themedStyles, useIsTablet, useTheme } from '../../hooks/useTheme';
import { selectLacksAccess } from '../../redux/slices/access/accessSlice';
import { selectCalendarError, selectHasRead } from '../../redux/slices/calendar/calendarSlice';
import { selectAgenda } from '../../redux/slices/calendar/eventSelectors';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectMembers } from '../../redux/slices/family/family';
import { selectMealsOfDay } from '../../redux/slices/meals/mealSelectors';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { showDay } from '../../redux/slices/week/weekSlice';
import { inkOf } from '../../utils/color';
import { shiftDay } from '../../utils/days';
import { leftToRight } from '../../utils/direction';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import Icon from '../common/Icon';
import Label from '../common/Label';
import PermissionCard from '../common/PermissionCard';
import Tap from '../common/Tap';
import ConflictBadge from '../week/ConflictBadge';
import PersonPlan from './PersonPlan';

/** What the badge and the arrow take of tomorrow's line. */
const TOMORROW_MARKS = 64;

/** "Nothing planned" is said only of a day that was read without fault. */
const NoEvents = ({ agenda }) => {
  const { navigate } = useNavigation();
  const hasFailed = useSelector(selectCalendarError) !== null;
  const hasRead = useSelector((state) => selectHasRead(state, agenda));
  const hasMeals = useSelector((state) => selectMealsOfDay(state, agenda.day).length > 0);

  if (hasFailed)
    return <EmptyState icon="cloud-offline-outline" title="Today’s events are not known" />;
  if (!hasRead) return <EmptyState icon="calendar-outline" title="Reading the calendar…" />;
  return (
    <EmptyState icon="sunny-outline" title={hasMeals ? 'No events today' : 'Nothing planned today'}>
      <Button
        kind="primary"
        icon="add"
        label="Add event"
        onPress={() => navigate('EventEditor', { day: agenda.day, isOverToday: true })}
      />
      <Button
        icon="restaurant-outline"
        label="Add meal"
        onPress={() => navigate('MealEditor', { date: agenda.day, slot: 'dinner' })}
      />
    </EmptyState>
  );
};

/** One line for what tomorrow brings. It leads to that day in the Week. */
const Tomorrow = ({ today, room }) => {
  const styles = useStyles();
  const theme = useTheme();
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const isTablet = useIsTablet();
  const members = useSelector(selectMembers);
  const hour12 = useSelector(selectHour12);
  const agenda = useSelector((state) => selectAgenda(state, shiftDay(today, 1)));
  const isKnown = useSelector(
    (state) => selectHasRead(state, agenda) && !selectCalendarError(state),
  );
  if (!isKnown && agenda.events.length === 0) return null;

  const fontSize = room.sizes.text;
  const { named, rest } = previewOf(agenda, hour12, {
    width: room.width - TOMORROW_MARKS,
    size: fontSize * room.fontScale,
  });
  const hasConflict = listConflicts(agenda.events).length > 0;
  const spoken = named.map(({ event, time }) => [time, event.title].filter(Boolean).join(' '));

  function open() {
    dispatch(showDay(agenda.day));
    navigate('Week');
  }

  return (
    <Tap
      aria-label={`Tomorrow: ${[...spoken, rest, hasConflict && 'conflict'].filter(Boolean).join(', ')}`}
      onPress={open}
      style={styles.tomorrow}
    >
      <View style={[styles.words, isTablet && styles.sideBySide]}>
        <Label bold tone="quiet" style={[{ fontSize }, isTablet && { width: room.nameWidth }]}>
          Tomorrow
        </Label>
        <Label tone="quiet" numberOfLines={2} style={[styles.line, { fontSize }]}>
          {named.map(({ event, time }, index) => {
            const color = inkOf(peopleIn(event, members)[0].color, theme);
            return (
              <Fragment key={event.key}>
                {index > 0 && SEPARATOR}
                {time && <Label style={{ fontSize, color }}>{`${time} `}</Label>}
                <Label bold style={{ fontSize }}>
                  {leftToRight(event.title)}
                </Label>
              </Fragment>
            );
          })}
          {named.length > 0 && rest && SEPARATOR}
          {rest}
        </Label>
      </View>
      {hasConflict && <ConflictBadge testID="tomorrow-conflict" size={24} />}
      <Icon name="chevron-forward" size={22} />
    </Tap>
  );
};

/** Today's events, a row a member, in a card of this `width` that should not outgrow this `height`. */
const DayPlan = ({ width, height }) => {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { fontScale } = useWindowDimensions();
  const lacksAccess = useSelector((state) => selectLacksAccess(state, 'event'));
  const agenda = useSelector((state) => selectAgenda(state, selectToday(state)));
  const members = useSelector(selectMembers);

  if (lacksAccess) return <PermissionCard kind="event" />;
  const plans = plansOf(agenda, members);
  const room = roomOf(
    { width, height },
    plans.map(({ person }) => person),
    isTablet,
    fontScale,
  );

  return (
    <Card style={styles.card}>
      {agenda.events.length === 0 ? (
        <NoEvents agenda={agenda} />
      ) : (
        plans.map((plan, index) => (
          <PersonPlan
            key={plan.person.id}
            {...plan}
            day={agenda}
            room={room}
            isFirst={index === 0}
          />
        ))
      )}
      <Tomorrow today={agenda.day} room={room} />
    </Card>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: 0, paddingTop: SPACE.xs, paddingBottom: 0 },
    tomorrow: {
      minHeight: TOMORROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.s,
      paddingVertical: SPACE.s,
      borderTopWidth: 1,
      borderColor: colors.line,
    },
    words: { flex: 1 },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    line: { flexShrink: 1 },
  }),
);

export default DayPlan;
