import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useRearrange } from '../components/calendar/useRearrange';
import Avatar from '../components/common/Avatar';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Icon from '../components/common/Icon';
import Label from '../components/common/Label';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import EventRow from '../components/week/EventRow';
import { MESSAGE_ROOM } from '../config/messages';
import { RADIUS, SPACE } from '../config/theme';
import { daysAndTimes } from '../domain/calendar/eventText';
import { handOver } from '../domain/calendar/handOver';
import { peopleIn } from '../domain/family/company';
import { adultsToGiveTo, describeFreeAdults } from '../domain/week/freeAdults';
import { useIsTablet, useTheme } from '../hooks/useTheme';
import { selectOwners } from '../redux/slices/calendar/calendarLinks';
import { selectEvents } from '../redux/slices/calendar/eventSelectors';
import { selectMembers } from '../redux/slices/family/family';
import { selectHour12 } from '../redux/slices/settings/settings';
import { selectShownAgenda, selectShownConflicts } from '../redux/slices/week/weekSelectors';
import { goToDay } from '../redux/slices/week/weekSlice';
import { tintOf } from '../utils/color';
import { dayOf } from '../utils/days';
import { leftToRight } from '../utils/direction';
import { formatTime } from '../utils/format';
import { spanOf } from '../utils/intervals';

const Heading = ({ section: { member, conflict }, onShow }) => {
  const when = daysAndTimes(spanOf(conflict.events), useSelector(selectHour12));
  return (
    <Row style={styles.heading}>
      <Avatar person={member} size={36} />
      <View style={styles.words}>
        <Label heading={2} size="large">
          {leftToRight(`${member.name} is double-booked`)}
        </Label>
        <Label size="small" tone="quiet">
          {when}
        </Label>
      </View>
      <Button
        kind="plain"
        label="Show"
        aria-label={`Show ${member.name}, ${when}`}
        onPress={onShow}
      />
    </Row>
  );
};

/** The ways to give one of the double-booked `member`'s events to another adult. */
const HandOvers = ({ event, member, onOpen }) => {
  const { rearrange } = useRearrange();
  const owners = useSelector(selectOwners);
  const adults = adultsToGiveTo(
    event,
    member,
    useSelector(selectEvents),
    useSelector(selectMembers),
  );
  if (adults.length === 0) return null;
  const swapWith = (adult) => ({ from: member.id, to: adult.id });

  if (handOver(event, swapWith(adults[0]), owners).isLinked) {
    return (
      <Row style={styles.handOvers}>
        <Label size="small" tone="quiet" style={styles.words}>
          {leftToRight(
            `This is in ${member.name}’s own calendar, so it cannot be given away here.`,
          )}
        </Label>
        <Button label="Edit" aria-label={`Edit ${event.title}`} onPress={onOpen} />
      </Row>
    );
  }
  return (
    <Row wrap style={styles.handOvers}>
      {adults.map((adult) => (
        <Button
          key={adult.id}
          kind="primary"
          icon="arrow-redo"
          label={`Give to ${adult.name}`}
          aria-label={`Give to ${adult.name}: ${event.title}`}
          onPress={() => rearrange(event, { handOver: swapWith(adult) })}
        />
      ))}
    </Row>
  );
};

/** An event with its hand-overs on the same card, so that it is plain which one is given. */
const ConflictEvent = ({ event, member, onOpen }) => {
  const hour12 = useSelector(selectHour12);
  const [{ color }] = peopleIn(event, useSelector(selectMembers));
  const backgroundColor = tintOf(color, useTheme());
  return (
    <View style={[styles.event, { backgroundColor }]}>
      <EventRow
        event={event}
        when={formatTime(event.start, hour12)}
        whenBelow={formatTime(event.end, hour12)}
        hasConflict
        onOpen={onOpen}
      />
      <HandOvers event={event} member={member} onOpen={onOpen} />
    </View>
  );
};

const FreeAdults = ({ conflict }) => {
  const words = describeFreeAdults(conflict, useSelector(selectEvents), useSelector(selectMembers));
  if (!words) return null;
  return (
    <Row style={styles.free}>
      <Icon name="people-outline" tone="quiet" />
      <Label style={styles.words}>{leftToRight(words)}</Label>
    </Row>
  );
};

/** The conflicts of the week on screen. Opening one makes its day wide, to show it side by side. */
const ConflictsScreen = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const week = useSelector(selectShownAgenda);
  const members = useSelector(selectMembers);
  const sections = useSelector(selectShownConflicts).map((conflict) => ({
    key: `${conflict.memberId} ${conflict.events[0].key}`,
    conflict,
    member: members.find(({ id }) => id === conflict.memberId),
    data: conflict.events,
  }));

  /** The overlap begins with the second event, which may lie just beyond the week's edge. */
  function widenDayOf({ events }) {
    dispatch(goToDay(dayOf(Math.min(Math.max(events[1].start, week.start), week.end - 1))));
  }

  function show(conflict) {
    widenDayOf(conflict);
    navigation.goBack();
  }

  function open(conflict, event) {
    widenDayOf(conflict);
    navigation.navigate('EventEditor', { eventKey: event.key });
  }

  return (
    <Sheet title="Conflicts" scrolls={false} fitsContent>
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => (
          <Heading section={section} onShow={() => show(section.conflict)} />
        )}
        renderItem={({ item, section: { member, conflict } }) => (
          <ConflictEvent event={item} member={member} onOpen={() => open(conflict, item)} />
        )}
        renderSectionFooter={({ section }) => <FreeAdults conflict={section.conflict} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={5}
        ListEmptyComponent={<EmptyState icon="checkmark" title="No conflicts this week" />}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: isTablet ? SPACE.l : MESSAGE_ROOM + bottom },
        ]}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l },
  heading: { gap: SPACE.m, marginTop: SPACE.l, marginBottom: SPACE.s },
  words: { flex: 1 },
  event: { marginBottom: SPACE.xs, borderRadius: RADIUS.card },
  handOvers: { justifyContent: 'flex-end', padding: SPACE.s, paddingTop: 0, paddingLeft: SPACE.m },
  free: { padding: SPACE.s },
});

export default ConflictsScreen;
