// Each part that follows the week subscribes by itself, so that a turn redraws only those.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectMembers } from '../../redux/slices/family/family';
import { selectAssistantOn, settingsChanged } from '../../redux/slices/settings/settings';
import { selectShownConflicts } from '../../redux/slices/week/weekSelectors';
import {
  returnedToToday,
  selectChosenMember,
  selectIsAwayFromToday,
  selectIsList,
  selectShownWeek,
  selectWideDay,
} from '../../redux/slices/week/weekSlice';
import { formatWeek } from '../../utils/format';
import { counted } from '../../utils/text';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';
import Tap from '../common/Tap';
import MemberChips from './MemberChips';
import WeekArrows from './WeekArrows';
import { useHasPlanner } from './WeekList';

/** From this width on, the buttons have words. */
const ROOMY_WIDTH = 800;

/**
 * The most that the other controls of the chips' row take in any week. Counting on that, and not
 * on what shows now, keeps the toolbar's height the same from week to week.
 */
const BESIDE_CHIPS = { oneRow: 760, roomy: 24, snug: 112 };

/** The longest dates that have room with the month in full, such as "13 – 19 February". */
const LONGEST_DATES = 16;

const Dates = ({ isRoomy }) => {
  const { navigate } = useNavigation();
  const week = useSelector(selectShownWeek);
  const today = useSelector(selectToday);
  const inFull = formatWeek(week, today);
  const dates = isRoomy && inFull.length <= LONGEST_DATES ? inFull : formatWeek(week, today, 'MMM');
  const size = dates.length > LONGEST_DATES ? 'large' : 'title';
  return (
    <Tap
      aria-label={`${dates}, choose a week`}
      onPress={() => navigate('Month')}
      style={styles.dates}
    >
      <Label
        heading={1}
        size={isRoomy ? size : 'body'}
        numberOfLines={isRoomy ? 1 : 2}
        style={styles.words}
      >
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
      style={styles.narrow}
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

const ViewSwitch = () => {
  const dispatch = useDispatch();
  const isList = useSelector(selectIsList);
  const second = useHasPlanner()
    ? { icon: 'people-outline', label: 'Show as a planner' }
    : { icon: 'list', label: 'Show as a list' };
  return (
    <Button
      iconOnly
      {...(isList ? { icon: 'grid-outline', label: 'Show as a grid' } : second)}
      onPress={() => dispatch(settingsChanged({ weekAsList: !isList }))}
    />
  );
};

/** In other weeks its words would mislead, and their room goes to the Today button. */
const SummaryButton = ({ isRoomy }) => {
  const { navigate } = useNavigation();
  const isAway = useSelector(selectIsAwayFromToday);
  if (!useSelector(selectAssistantOn)) return null;
  return (
    <Button
      icon="sparkles-outline"
      iconOnly={!isRoomy || isAway}
      label="This week"
      onPress={() => navigate('Summary')}
      style={isRoomy && !isAway && styles.narrow}
    />
  );
};

const AddButton = ({ isRoomy }) => {
  const store = useStore();
  const { navigate } = useNavigation();

  function addEvent() {
    const state = store.getState();
    navigate('EventEditor', { day: selectWideDay(state), memberId: selectChosenMember(state)?.id });
  }

  return (
    <Button
      kind="primary"
      icon="add"
      iconOnly={!isRoomy}
      label="Add"
      aria-label="Add event"
      onPress={addEvent}
      style={isRoomy && styles.narrow}
    />
  );
};

const WeekToolbar = () => {
  const { width, fontScale } = useWindowDimensions();
  const members = useSelector(selectMembers);
  const isRoomy = width >= ROOMY_WIDTH * fontScale;
  const roomInOneRow = width - BESIDE_CHIPS.oneRow * fontScale;
  const isOneRow = isRoomy && members.length * (TOUCH_SIZE + SPACE.xs) <= roomInOneRow;

  const gap = <View style={styles.gap} />;
  const views = (
    <>
      <ViewSwitch />
      <SummaryButton isRoomy={isRoomy} />
    </>
  );

  return (
    <View style={styles.rows}>
      <Row style={isRoomy ? styles.roomy : styles.snug}>
        <WeekArrows />
        <Dates isRoomy={isRoomy} />
        <ConflictCount isRoomy={isRoomy} />
        <BackToToday isRoomy={isRoomy} />
        {gap}
        {isOneRow && <MemberChips room={roomInOneRow} />}
        {isRoomy && views}
        <AddButton isRoomy={isRoomy} />
      </Row>
      {!isOneRow && (
        <Row style={styles.snug}>
          <MemberChips room={width - BESIDE_CHIPS[isRoomy ? 'roomy' : 'snug']} />
          {gap}
          {!isRoomy && views}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACE.s },
  roomy: { gap: 6 },
  snug: { gap: SPACE.xs },
  gap: { flexGrow: 1, marginLeft: -SPACE.xs },
  dates: {
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  words: { flexShrink: 1, marginLeft: 2 },
  narrow: { gap: 6, paddingHorizontal: SPACE.m },
});

export default WeekToolbar;
