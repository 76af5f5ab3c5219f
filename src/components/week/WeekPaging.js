import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectShownConflicts } from '../../redux/slices/week/weekSelectors';
import {
  returnedToToday,
  selectIsAwayFromToday,
  selectShownWeek,
} from '../../redux/slices/week/weekSlice';
import { formatWeek } from '../../utils/format';
import { counted } from '../../utils/text';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';
import WeekArrows from './WeekArrows';

const Dates = ({ isRoomy }) => {
  const { navigate } = useNavigation();
  const week = useSelector(selectShownWeek);
  const dates = formatWeek(week, useSelector(selectToday), isRoomy ? 'MMMM' : 'MMM');
  return (
    <Tap
      aria-label={`${dates}, choose a week`}
      onPress={() => navigate('Month')}
      style={styles.dates}
    >
      <Label heading={1} size={isRoomy ? 'title' : 'body'} numberOfLines={2} style={styles.words}>
        {dates}
      </Label>
      <Icon name="chevron-down" size={isRoomy ? 18 : 14} />
    </Tap>
  );
};

const ConflictCount = ({ isRoomy }) => {
  const { navigate } = useNavigation();
  const count = useSelector((state) => selectShownConflicts(state).length);
  if (count === 0) return null;
  const words = counted(count, 'conflict');
  return (
    <Button
      kind="warning"
      icon="warning"
      label={isRoomy ? words : String(count)}
      aria-label={words}
      onPress={() => navigate('Conflicts')}
      style={!isRoomy && styles.snug}
    />
  );
};

const BackToToday = ({ isRoomy }) => {
  const dispatch = useDispatch();
  if (!useSelector(selectIsAwayFromToday)) return null;
  return (
    <Button
      label="Today"
      aria-label="Back to today"
      icon={isRoomy ? undefined : 'today-outline'}
      iconOnly={!isRoomy}
      onPress={() => dispatch(returnedToToday())}
    />
  );
};

/** The toolbar's parts that follow the week. Each subscribes by itself, so that a turn redraws only those. */
const WeekPaging = ({ isRoomy }) => (
  <>
    <WeekArrows />
    <Dates isRoomy={isRoomy} />
    <ConflictCount isRoomy={isRoomy} />
    <BackToToday isRoomy={isRoomy} />
  </>
);

const styles = StyleSheet.create({
  dates: {
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  words: { flexShrink: 1, marginLeft: 2 },
  snug: { gap: SPACE.xs, paddingHorizontal: 10 },
});

export default WeekPaging;
