import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { dateInWords } from '../../../domain/calendar/eventText';
import { useToast } from '../../../hooks/useFeedback';
import { selectToday } from '../../../redux/slices/clock/clockSlice';
import { selectShownWeek, showDay } from '../../../redux/slices/week/weekSlice';
import { dayOf, rangeOfDays } from '../../../utils/days';
import { touches } from '../../../utils/intervals';

/** Gives a function that says where a saved entry went, if that is not on the screen beneath. */
export function useSavedToast(isOverToday) {
  const store = useStore();
  const toast = useToast();
  const { navigate } = useNavigation();

  function show(day) {
    store.dispatch(showDay(day));
    navigate('Tabs', { screen: 'Week' }, { pop: true });
  }

  return (entry) => {
    const state = store.getState();
    const today = selectToday(state);
    const shown = isOverToday ? rangeOfDays(today) : rangeOfDays(selectShownWeek(state), 7);
    if (touches(entry, shown)) return;
    const day = dayOf(entry.start);
    toast(`Saved for ${dateInWords(day, today)}`, { label: 'Show', onPress: () => show(day) });
  };
}
