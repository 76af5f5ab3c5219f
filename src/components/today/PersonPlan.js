import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { describeEvent, timesOnDay } from '../../domain/calendar/eventText';
import { EVERYONE } from '../../domain/family/members';
import { themedStyles, useIsTablet } from '../../hooks/useTheme';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { weekReset } from '../../redux/slices/week/weekSlice';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import Row from '../common/Row';
import Tap from '../common/Tap';
import EventChip from './EventChip';

const LONGEST_LARGE_NAME = 8;

/** One person's events on a day, as coloured chips. It opens the Week. */
const PersonPlan = ({ person, events, dayRange, isFirst }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const isTablet = useIsTablet();
  const hour12 = useSelector(selectHour12);
  const when = (event) => timesOnDay(event, dayRange, hour12);
  const summary = events
    .map((event) => describeEvent(event, when(event), event.location))
    .join('; ');

  function openWeek() {
    dispatch(weekReset());
    navigate('Week');
  }

  return (
    <Tap
      aria-label={`${person.name}: ${summary || 'free today'}`}
      onPress={openWeek}
      style={[styles.plan, isTablet && styles.sideBySide, !isFirst && styles.divided]}
    >
      <Row style={isTablet && styles.person}>
        <Avatar
          person={person}
          icon={person === EVERYONE ? 'people' : undefined}
          size={isTablet ? 44 : 32}
        />
        <Label
          bold
          size={isTablet && person.name.length <= LONGEST_LARGE_NAME ? 'title' : 'large'}
          numberOfLines={2}
          style={styles.name}
        >
          {person.name}
        </Label>
      </Row>
      <Row wrap style={[styles.chips, isTablet && styles.name]}>
        {events.map((event) => (
          <EventChip key={event.key} event={event} when={when(event)} color={person.color} />
        ))}
        {events.length === 0 && (
          <Label size={isTablet ? 'large' : 'body'} tone="quiet">
            Free today
          </Label>
        )}
      </Row>
    </Tap>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    plan: { flexGrow: 1, gap: SPACE.s, paddingVertical: SPACE.m },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    divided: { borderTopWidth: 1, borderColor: colors.line },
    person: { width: 176, gap: SPACE.m },
    name: { flex: 1, minWidth: 0 },
    chips: { alignItems: 'stretch', gap: SPACE.m },
  }),
);

export default PersonPlan;
