import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { assistant } from '../api/assistant';
import CalendarNotices from '../components/calendar/CalendarNotices';
import Avatar from '../components/common/Avatar';
import Label from '../components/common/Label';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import { SPACE } from '../config/theme';
import { EVERYONE } from '../domain/family/members';
import { selectHasRead } from '../redux/slices/calendar/calendarSlice';
import { selectNow, selectToday } from '../redux/slices/clock/clockSlice';
import { selectAgenda } from '../redux/slices/calendar/eventSelectors';
import { selectMembers } from '../redux/slices/family/family';
import { selectHour12 } from '../redux/slices/settings/settings';
import { leftToRight } from '../utils/direction';

const SummaryScreen = () => {
  const agenda = useSelector((state) => selectAgenda(state, selectToday(state), 7));
  const hasRead = useSelector((state) => selectHasRead(state, agenda));
  const members = useSelector(selectMembers);
  const options = { now: useSelector(selectNow), members, hour12: useSelector(selectHour12) };
  const summaries = hasRead ? assistant.summarizeWeek(agenda.events, options) : [];

  return (
    <Sheet title="The next seven days">
      <CalendarNotices />
      {!hasRead && <Label tone="quiet">The calendar has not been read yet.</Label>}
      {summaries.map(({ memberId, sentence }) => {
        const person = members.find(({ id }) => id === memberId) ?? EVERYONE;
        return (
          <Row key={memberId} style={styles.row}>
            <Avatar person={person} />
            <View style={styles.text}>
              <Label heading={2}>{person.name}</Label>
              <Label>{leftToRight(sentence)}</Label>
            </View>
          </Row>
        );
      })}
    </Sheet>
  );
};

const styles = StyleSheet.create({ row: { gap: SPACE.m }, text: { flex: 1 } });

export default SummaryScreen;
