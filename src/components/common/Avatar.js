import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import { useInitials } from '../../hooks/useInitials';
import Icon from './Icon';
import Label from './Label';

/** A round well in a person's colour, with their initials or an `icon`. */
const Avatar = ({ person, icon, size = 40 }) => {
  const initialsOf = useInitials();
  return (
    <View
      aria-hidden
      style={[styles.well, { width: size, height: size, backgroundColor: person.color }]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} tone="onFill" />
      ) : (
        <Label bold tone="onFill" allowFontScaling={false} style={{ fontSize: size * 0.45 }}>
          {initialsOf(person)}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});

export default Avatar;
