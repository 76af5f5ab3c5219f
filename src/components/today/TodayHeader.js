import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsTablet } from '../../hooks/useTheme';
import { selectNow, selectToday } from '../../redux/slices/clock/clockSlice';
import { selectFamily } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { formatDay, formatTime } from '../../utils/format';
import Label from '../common/Label';
import Row from '../common/Row';

const Clock = ({ style }) => (
  <Label bold size="display" maxFontSizeMultiplier={1.3} style={[styles.clock, style]}>
    {formatTime(useSelector(selectNow), useSelector(selectHour12))}
  </Label>
);

const TodayHeader = () => {
  const isTablet = useIsTablet();
  const today = useSelector(selectToday);
  const familyName = useSelector((state) => selectFamily(state)?.name);
  return (
    <Row wrap spread>
      <View style={styles.day}>
        <Label size={isTablet ? 'large' : 'body'} tone="quiet">
          {familyName}
        </Label>
        <Label heading={1} size="title" style={isTablet && styles.largeDate}>
          {formatDay(today)}
        </Label>
      </View>
      <Clock style={!isTablet && styles.smallClock} />
    </Row>
  );
};

const styles = StyleSheet.create({
  day: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  largeDate: { fontSize: 40 },
  clock: { fontVariant: ['tabular-nums'] },
  smallClock: { fontSize: 30 },
});

export default TodayHeader;
