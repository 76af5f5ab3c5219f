import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { EVERYONE } from '../../domain/family/members';
import { dayWidened, turnWeek } from '../../redux/slices/week/weekSlice';

function createActions(dispatch, navigate) {
  // A browser ends a mouse drag with a click on whatever the pointer held, which is no tap.
  let isSwiping = false;
  const open = (sheet, params) => isSwiping || navigate(sheet, params);

  return {
    startSwipe() {
      isSwiping = true;
    },
    endSwipe(turn) {
      setTimeout(() => (isSwiping = false));
      if (turn !== 0) dispatch(turnWeek(turn));
    },
    widenDay: (index) => isSwiping || dispatch(dayWidened(index)),
    openEvent: (event) => open('EventEditor', { eventKey: event.key }),
    openMeal: (date, slot) => open('MealEditor', { date, slot }),
    openDay: (day) => open('Day', { day }),
    addEvent: (day, minutes, person) =>
      open('EventEditor', { day, minutes, memberId: person === EVERYONE ? undefined : person?.id }),
  };
}

/** What taps and swipes on the week do. */
export function useWeekActions() {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  return useMemo(() => createActions(dispatch, navigate), [dispatch, navigate]);
}
