import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { useIsTablet } from '../../hooks/useTheme';
import { selectNow, selectToday } from '../../redux/slices/clock/clockSlice';
import { selectFamily } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { formatDay, formatTime } from '../../utils/format';
import Button from '../common/Button';
import Label from '../common/Label';
import Row from '../common/Row';

const Clock = (props) => (
  <Label bold maxFontSizeMultiplier={1.3} style={styles.clock} {...props}>
    {formatTime(useSelector(selectNow), useSelector(selectHour12))}
  </Label>
);

const TodayHeader = () => {
  const { navigate } = useNavigation();
  const isTablet = useIsTablet();
  const today = useSelector(selectToday);
  const familyName = useSelector((state) => selectFamily(state)?.name);
  return (
    <Row style={styles.header}>
      <View style={styles.day}>
        <Row>
          {!isTablet && <Clock />}
          <Label size={isTablet ? 'large' : 'body'} tone="quiet" style={styles.family}>
            {familyName}
          </Label>
        </Row>
        <Label
          heading={1}
          size="title"
          maxFontSizeMultiplier={1.5}
          style={isTablet && styles.largeDate}
        >
          {formatDay(today)}
        </Label>
      </View>
      <Button
        kind="primary"
        icon="add"
        iconOnly={!isTablet}
        label="Add"
        aria-label="Add an event today"
        onPress={() => navigate('EventEditor', { day: today, isOverToday: true })}
      />
      {isTablet && <Clock size="display" />}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACE.l },
  day: { flex: 1 },
  family: { flexShrink: 1 },
  largeDate: { fontSize: 40, lineHeight: 48 },
  clock: { fontVariant: ['tabular-nums'] },
});

export default TodayHeader;
