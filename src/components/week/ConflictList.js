import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { daysAndTimes } from '../../domain/calendar/eventText';
import { describeFreeAdults } from '../../domain/week/freeAdults';
import { themedStyles } from '../../hooks/useTheme';
import { selectEvents } from '../../redux/slices/calendar/eventSelectors';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { spanOf } from '../../utils/intervals';
import EmptyState from '../common/EmptyState';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';
import EventRow from './EventRow';
import { useWeekActions } from './useWeekActions';

const ALL_TIME = { start: -Infinity, end: Infinity };

const Heading = ({ conflict: { memberId, events } }) => {
  const member = useSelector(selectMembers).find(({ id }) => id === memberId);
  return (
    <View style={useStyles().heading}>
      <Label heading={2} size="large">{`${member?.name} is double-booked`}</Label>
      <Label size="small" tone="quiet">
        {daysAndTimes(spanOf(events), useSelector(selectHour12))}
      </Label>
    </View>
  );
};

const FreeAdults = ({ conflict }) => {
  const styles = useStyles();
  const words = describeFreeAdults(conflict, useSelector(selectEvents), useSelector(selectMembers));
  if (!words) return null;
  return (
    <Row style={styles.free}>
      <Icon name="people-outline" tone="quiet" />
      <Label style={styles.words}>{words}</Label>
    </Row>
  );
};

/** Each conflict's events, and under them the adults who could take one over. */
const ConflictList = ({ conflicts }) => {
  const { openEvent } = useWeekActions();
  const { bottom } = useSafeAreaInsets();
  return (
    <SectionList
      sections={conflicts.map((conflict) => ({
        key: `${conflict.memberId} ${conflict.events[0].key}`,
        conflict,
        data: conflict.events,
      }))}
      renderSectionHeader={({ section }) => <Heading conflict={section.conflict} />}
      renderItem={({ item }) => (
        <EventRow event={item} range={ALL_TIME} hasConflict onOpen={openEvent} />
      )}
      renderSectionFooter={({ section }) => <FreeAdults conflict={section.conflict} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      ListEmptyComponent={<EmptyState icon="checkmark" title="No conflicts this week" />}
      contentContainerStyle={{ paddingHorizontal: SPACE.l, paddingBottom: SPACE.l + bottom }}
    />
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    heading: { marginTop: SPACE.l, marginBottom: SPACE.xs },
    free: {
      marginVertical: SPACE.xs,
      padding: SPACE.m,
      borderRadius: RADIUS.card,
      backgroundColor: colors.raised,
    },
    words: { flex: 1 },
  }),
);

export default ConflictList;
