import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { SPACE } from '../../config/theme';
import { useIsTablet } from '../../hooks/useTheme';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectWeekConflicts } from '../../redux/slices/calendar/eventSelectors';
import { selectAssistantOn } from '../../redux/slices/settings/settings';
import {
  returnedToToday,
  selectChosenMember,
  selectIsAwayFromToday,
  selectShownWeek,
  selectWideIndex,
  turnWeek,
} from '../../redux/slices/week/weekSlice';
import { shiftDay } from '../../utils/days';
import { formatWeek } from '../../utils/format';
import { counted } from '../../utils/text';
import Button from '../common/Button';
import Label from '../common/Label';
import Row from '../common/Row';
import MemberChips from './MemberChips';
import { usePaintedWeek } from './usePaintedWeek';

const ONE_ROW_WIDTH = 1120;

const Title = ({ isTablet }) => (
  <Label heading={1} size={isTablet ? 'title' : 'large'} numberOfLines={2} style={styles.title}>
    {formatWeek(useSelector(selectShownWeek), useSelector(selectToday), isTablet ? 'MMMM' : 'MMM')}
  </Label>
);

const ConflictsButton = memo(function ConflictsButton({ count, isTablet }) {
  const { navigate } = useNavigation();
  const words = counted(count, 'conflict');
  return (
    <Button
      kind="warning"
      icon="warning"
      label={isTablet ? words : String(count)}
      aria-label={words}
      onPress={() => navigate('Conflicts')}
    />
  );
});

const ConflictCount = ({ isTablet }) => {
  const week = usePaintedWeek();
  const count = useSelector((state) => selectWeekConflicts(state, week).length);
  return count > 0 && <ConflictsButton count={count} isTablet={isTablet} />;
};

const BackToToday = () => {
  const dispatch = useDispatch();
  if (!useSelector(selectIsAwayFromToday)) return null;
  return (
    <Button label="Today" aria-label="Back to today" onPress={() => dispatch(returnedToToday())} />
  );
};

/** The parts that follow the week subscribe by themselves, so that a turn redraws only those. */
const WeekToolbar = () => {
  const store = useStore();
  const { navigate } = useNavigation();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const hasAssistant = useSelector(selectAssistantOn);
  const isOneRow = width >= ONE_ROW_WIDTH * fontScale;

  function addEvent() {
    const state = store.getState();
    const day = shiftDay(selectShownWeek(state), selectWideIndex(state));
    navigate('EventEditor', { day, memberId: selectChosenMember(state)?.id });
  }

  const filters = (
    <>
      <BackToToday />
      <MemberChips alignsEnd={isOneRow} />
      {hasAssistant && (
        <Button
          icon="sparkles-outline"
          iconOnly={!isTablet}
          label="This week"
          onPress={() => navigate('Summary')}
        />
      )}
    </>
  );

  return (
    <View style={styles.toolbar}>
      <Row>
        <Button
          iconOnly
          icon="chevron-back"
          label="Previous week"
          onPress={() => store.dispatch(turnWeek(-1))}
        />
        <Button
          iconOnly
          icon="chevron-forward"
          label="Next week"
          onPress={() => store.dispatch(turnWeek(1))}
        />
        <Title isTablet={isTablet} />
        <ConflictCount isTablet={isTablet} />
        {isOneRow && filters}
        <Button
          kind="primary"
          icon="add"
          iconOnly={!isTablet}
          label="Add event"
          onPress={addEvent}
          style={styles.add}
        />
      </Row>
      {!isOneRow && <Row>{filters}</Row>}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { gap: SPACE.s },
  title: { flexShrink: 1, marginHorizontal: SPACE.xs },
  add: { marginLeft: 'auto' },
});

export default WeekToolbar;
