import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { rsvpRecheckRequested } from '../../redux/slices/calendar/calendarSlice';
import { clockTicked } from '../../redux/slices/clock/clockSlice';
import { MINUTE } from '../../utils/days';

/** Drives the one clock: on each minute, and at once on the return from the background. */
export function useClock() {
  const dispatch = useDispatch();
  useEffect(() => {
    let timer;
    function schedule() {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    }
    function tick() {
      schedule();
      dispatch(clockTicked());
    }
    schedule();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      tick();
      dispatch(rsvpRecheckRequested());
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
