import { Platform, View } from 'react-native';

/** While `when` holds, nothing inside can be touched, focused or read out. */
const Inert = ({ when = true, style, ...props }) => (
  <View
    collapsable={false}
    aria-hidden={when || undefined}
    style={[style, when && Platform.OS !== 'web' && { pointerEvents: 'none' }]}
    {...(Platform.OS === 'web' && { inert: when })}
    {...props}
  />
);

export default Inert;
