import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { useToast } from '../../hooks/useFeedback';
import { useMomentText } from './useMomentText';
import { useTheme } from '../../hooks/useTheme';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { dayOf, instantOf, minutesOf } from '../../utils/days';
import { useInputStyles } from './inputStyles';
import Label from './Label';
import Tap from './Tap';

/** No clocks change on 15 January, so it has every time. An earlier year's offset may differ. */
const plainDay = () => `${new Date().getFullYear() + 1}-01-15`;
const NOON = 12 * 60;

const MODES = {
  date: { write: (day) => instantOf(day, NOON), read: dayOf },
  time: { write: (minutes) => instantOf(plainDay(), minutes), read: minutesOf },
};

/** The system's picker for a day ("date" mode) or for minutes past midnight ("time" mode). */
const MomentInput = ({ mode, label, value, onChange, disabled, highlighted, faulty }) => {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const toast = useToast();
  const hour12 = useSelector(selectHour12);
  const text = useMomentText(mode, value);
  const picker = {
    mode,
    value: new Date(MODES[mode].write(value)),
    onValueChange: (event, date) => onChange(MODES[mode].read(date)),
  };

  if (Platform.OS === 'ios') {
    // The iOS picker takes 12 or 24 hours from a locale only.
    const timeLocale = hour12 ? 'en_US' : 'en_GB';
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        disabled={disabled}
        locale={mode === 'time' ? timeLocale : undefined}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        style={highlighted && styles.highlighted}
      />
    );
  }

  const onError = (error) => toast(`The picker could not open: ${error.message}`);
  return (
    <Tap
      aria-label={label}
      aria-valuetext={text}
      disabled={disabled}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: !hour12, onError })}
      style={[styles.box, highlighted && styles.highlighted, faulty && styles.faulty]}
    >
      <Label>{text}</Label>
    </Tap>
  );
};

export default MomentInput;
