import { Platform, Switch } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import Inert from './Inert';
import ListRow from './ListRow';

/** The whole row is the switch; the control at its end only shows the state. */
const SwitchRow = ({ value, onChange, ...props }) => {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Inert>
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.accentFill }}
            thumbColor={colors.onFill}
            {...(Platform.OS === 'web' && {
              activeThumbColor: colors.onFill,
              style: { height: 26 },
            })}
          />
        </Inert>
      }
      {...props}
    />
  );
};

export default SwitchRow;
