import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Label from '../components/common/Label';
import ListArea from '../components/common/ListArea';
import Sheet from '../components/common/Sheet';
import DayRow from '../components/week/DayRow';
import { useWeekActions } from '../components/week/useWeekActions';
import { SPACE } from '../config/theme';
import { EVERYONE } from '../domain/family/members';
import { rowsOfDay } from '../domain/week/listRows';
import { selectAgenda } from '../redux/slices/calendar/eventSelectors';
import { selectMembers } from '../redux/slices/family/family';
import { selectMealsOfDay } from '../redux/slices/meals/mealSelectors';
import { selectChosenMember } from '../redux/slices/week/weekSlice';
import { formatDay } from '../utils/format';
import { counted } from '../utils/text';

/** All of a crowded day: of the person whose "+N" was tapped, or else as the Week's chips say. */
const DayScreen = ({ route }) => {
  const { day, personId } = route.params;
  const actions = useWeekActions();
  const agenda = useSelector((state) => selectAgenda(state, day));
  const meals = useSelector((state) => selectMealsOfDay(state, day));
  const person = useSelector(
    (state) =>
      [...selectMembers(state), EVERYONE].find(({ id }) => id === personId) ??
      selectChosenMember(state),
  );
  const rows = rowsOfDay({ ...agenda, meals }, person);
  const count = counted(rows.length - meals.length, 'event');
  return (
    <Sheet title={formatDay(day)} scrolls={false} fitsContent>
      <ListArea
        data={rows}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <DayRow row={item} agenda={agenda} person={person} actions={actions} />
          </View>
        )}
        header={<Label heading={2}>{person ? `${count} for ${person.name}` : count}</Label>}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ row: { marginBottom: SPACE.xs } });

export default DayScreen;
