import { useSelector } from 'react-redux';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { formatDay, formatMinutes } from '../../utils/format';

/** How a MomentInput's value reads. */
export function useMomentText(mode, value) {
  const hour12 = useSelector(selectHour12);
  return mode === 'date' ? formatDay(value, 'EEE d MMM yyyy') : formatMinutes(value, hour12);
}
