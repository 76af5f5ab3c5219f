import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { EVERYONE } from '../../domain/family/members';
import { dayWidened } from '../../redux/slices/week/weekSlice';

/** What taps on the week do. */
export function useWeekActions() {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  return useMemo(
    () => ({
      widenDay: (index) => dispatch(dayWidened(index)),
      openEvent: (event) => navigate('EventEditor', { eventKey: event.key }),
      openMeal: (date, slot) => navigate('MealEditor', { date, slot }),
      openDay: (day, person) => navigate('Day', { day, personId: person?.id }),
      addEvent(day, minutes, person) {
        const memberId = person === EVERYONE ? undefined : person?.id;
        navigate('EventEditor', { day, minutes, memberId });
      },
    }),
    [dispatch, navigate],
  );
}
