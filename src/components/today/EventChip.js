import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { useIsTablet } from '../../hooks/useTheme';
import Label from '../common/Label';
import ConflictMark from '../calendar/ConflictMark';

const EventChip = ({ event, when, color }) => {
  const isTablet = useIsTablet();
  return (
    <View style={[styles.chip, { backgroundColor: color }]}>
      <Label bold size={isTablet ? 'title' : 'body'} tone="onFill" numberOfLines={2}>
        {event.title}
      </Label>
      <Label size={isTablet ? 'large' : 'small'} tone="onFill">
        {when}
      </Label>
      {event.conflict && <ConflictMark style={styles.mark} />}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
  },
  mark: { position: 'absolute', top: -6, right: -6 },
});

export default EventChip;
