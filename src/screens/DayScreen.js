import { useSelector } from 'react-redux';
import Label from '../components/common/Label';
import ListArea from '../components/common/ListArea';
import Sheet from '../components/common/Sheet';
import DayRow from '../components/week/DayRow';
import { useWeekActions } from '../components/week/useWeekActions';
import { rowsOfDay } from '../domain/week/listRows';
import { selectAgenda } from '../redux/slices/calendar/eventSelectors';
import { selectMealsOfDay } from '../redux/slices/meals/mealSelectors';
import { selectChosenMember } from '../redux/slices/week/weekSlice';
import { formatDay } from '../utils/format';
import { counted } from '../utils/text';

/** Lists all of a day that is too crowded for the grid. */
const DayScreen = ({ route }) => {
  const { day } = route.params;
  const actions = useWeekActions();
  const agenda = useSelector((state) => selectAgenda(state, day));
  const meals = useSelector((state) => selectMealsOfDay(state, day));
  const chosen = useSelector(selectChosenMember);
  const rows = rowsOfDay({ ...agenda, meals }, chosen);
  const count = counted(rows.length - meals.length, 'event');
  return (
    <Sheet title={formatDay(day)} scrolls={false} fitsContent>
      <ListArea
        data={rows}
        renderItem={({ item }) => <DayRow row={item} actions={actions} />}
        header={<Label heading={2}>{chosen ? `${count} for ${chosen.name}` : count}</Label>}
      />
    </Sheet>
  );
};

export default DayScreen;
