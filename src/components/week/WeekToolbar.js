import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { SPACE } from '../../config/theme';
import { selectMembers } from '../../redux/slices/family/family';
import { selectAssistantOn, settingsChanged } from '../../redux/slices/settings/settings';
import { selectChosenMember, selectIsList, selectWideDay } from '../../redux/slices/week/weekSlice';
import Button from '../common/Button';
import Row from '../common/Row';
import MemberChips, { chipsWidth } from './MemberChips';
import WeekPaging from './WeekPaging';

/** From this width on, the buttons have words. */
const ROOMY_WIDTH = 740;

/**
 * The most that the other controls of the chips' row take in any week. Counting on that, and not
 * on what shows now, keeps the toolbar's height the same from week to week.
 */
const BESIDE_CHIPS = { oneRow: 880, roomy: 230, snug: 112 };

const ListSwitch = () => {
  const { dispatch } = useStore();
  const isList = useSelector(selectIsList);
  return (
    <Button
      iconOnly
      icon={isList ? 'grid-outline' : 'list'}
      label={isList ? 'Show as a grid' : 'Show as a list'}
      onPress={() => dispatch(settingsChanged({ weekAsList: !isList }))}
    />
  );
};

const WeekToolbar = () => {
  const store = useStore();
  const { navigate } = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasAssistant = useSelector(selectAssistantOn);
  const members = useSelector(selectMembers);
  const isRoomy = width >= ROOMY_WIDTH * fontScale;
  const roomInOneRow = width - BESIDE_CHIPS.oneRow * fontScale;
  const roomInOwnRow = width - (isRoomy ? BESIDE_CHIPS.roomy * fontScale : BESIDE_CHIPS.snug);

  function addEvent() {
    const state = store.getState();
    navigate('EventEditor', { day: selectWideDay(state), memberId: selectChosenMember(state)?.id });
  }

  const gap = <View style={styles.gap} />;
  const views = (
    <>
      <ListSwitch />
      {hasAssistant && (
        <Button
          icon="sparkles-outline"
          iconOnly={!isRoomy}
          label="This week"
          onPress={() => navigate('Summary')}
        />
      )}
    </>
  );
  const add = (
    <Button
      kind="primary"
      icon="add"
      iconOnly={!isRoomy}
      label="Add"
      aria-label="Add event"
      onPress={addEvent}
    />
  );

  if (chipsWidth(members, fontScale) <= roomInOneRow) {
    return (
      <Row>
        <WeekPaging isRoomy />
        {gap}
        <MemberChips room={roomInOneRow} />
        {views}
        {add}
      </Row>
    );
  }
  return (
    <View style={styles.rows}>
      <Row style={!isRoomy && styles.snug}>
        <WeekPaging isRoomy={isRoomy} />
        {gap}
        {add}
      </Row>
      <Row style={!isRoomy && styles.snug}>
        <MemberChips room={roomInOwnRow} />
        {gap}
        {views}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACE.s },
  snug: { gap: SPACE.xs },
  gap: { flexGrow: 1, marginLeft: -SPACE.xs },
});

export default WeekToolbar;
