import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { PINNED_TEXT_SCALE } from '../../domain/routines/boardMetrics';
import { describeStart, nextForChildren } from '../../domain/routines/nextEvent';
import { useIsTablet } from '../../hooks/useTheme';
import { selectAgenda } from '../../redux/slices/calendar/eventSelectors';
import { selectNow, selectToday } from '../../redux/slices/clock/clockSlice';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { formatDay, formatTime } from '../../utils/format';
import Label from '../common/Label';
import Row from '../common/Row';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: PINNED_TEXT_SCALE };

/** The time, the date and the children's next event: all that the minute tick redraws. */
const BoardClock = () => {
  const isTablet = useIsTablet();
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  const hour12 = useSelector(selectHour12);
  const { events } = useSelector((state) => selectAgenda(state, today));
  const next = nextForChildren(events, useSelector(selectMembers), now);
  const [time, period] = formatTime(now, hour12).split(' ');
  const [small, large] = isTablet ? ['body', 'title'] : ['small', 'body'];
  return (
    <Row style={[styles.clock, isTablet && styles.roomy]}>
      <Label bold allowFontScaling={false} style={isTablet ? styles.tabletTime : styles.phoneTime}>
        {time}
        {period && <Label bold size={small} allowFontScaling={false}>{` ${period}`}</Label>}
      </Label>
      <View style={styles.words}>
        <Label {...ONE_LINE} heading={1} size={next ? small : large} tone={next ? 'quiet' : 'text'}>
          {formatDay(today)}
        </Label>
        {next && (
          <View accessible testID="next-event" style={styles.event}>
            <Label {...ONE_LINE} bold size={large} style={styles.title}>
              {next.title}
            </Label>
            <Label {...ONE_LINE} bold size={large} tone="accent" style={styles.start}>
              {`\u00a0${describeStart(next, now, hour12)}`}
            </Label>
          </View>
        )}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  clock: { flex: 1, minWidth: 0, paddingLeft: SPACE.xs },
  roomy: { gap: SPACE.l },
  // As tall as both lines beside it, so that the board stays put when the last event has begun.
  tabletTime: { fontSize: 48, lineHeight: 58 },
  phoneTime: { fontSize: 28, lineHeight: 44 },
  words: { flex: 1, minWidth: 0 },
  event: { flexDirection: 'row' },
  title: { flexShrink: 1 },
  start: { flexShrink: 0 },
});

export default BoardClock;
