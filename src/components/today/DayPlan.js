import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { belongsTo, EVERYONE } from '../../domain/family/members';
import { selectLacksAccess } from '../../redux/slices/access/accessSlice';
import { selectCalendarError, selectHasRead } from '../../redux/slices/calendar/calendarSlice';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectAgenda } from '../../redux/slices/calendar/eventSelectors';
import { selectMembers } from '../../redux/slices/family/family';
import { selectMealsOfDay } from '../../redux/slices/meals/mealSelectors';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import PermissionCard from '../common/PermissionCard';
import PersonPlan from './PersonPlan';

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

/** Today's events, member by member. */
const DayPlan = () => {
  const lacksAccess = useSelector((state) => selectLacksAccess(state, 'event'));
  const agenda = useSelector((state) => selectAgenda(state, selectToday(state)));
  const members = useSelector(selectMembers);

  if (lacksAccess) return <PermissionCard kind="event" />;
  const plans = [...members, EVERYONE]
    .map((person) => ({
      person,
      events: agenda.events.filter((event) => belongsTo(event, person.id)),
    }))
    .filter(({ person, events }) => person !== EVERYONE || events.length > 0);

  return (
    <Card style={[styles.card, (agenda.events.length === 0 || plans.length > 2) && styles.filling]}>
      {agenda.events.length === 0 ? (
        <NoEvents agenda={agenda} />
      ) : (
        plans.map((plan, index) => (
          <PersonPlan key={plan.person.id} {...plan} dayRange={agenda} isFirst={index === 0} />
        ))
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs },
  filling: { flexGrow: 1 },
});

export default DayPlan;
