import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { useIsTablet } from '../../hooks/useTheme';
import ConflictMark from '../calendar/ConflictMark';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';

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
      {Boolean(event.location) && (
        <Row style={styles.place}>
          <Icon name="location-outline" size={16} tone="onFill" />
          <Label
            size={isTablet ? 'body' : 'small'}
            tone="onFill"
            numberOfLines={1}
            style={styles.placeName}
          >
            {event.location}
          </Label>
        </Row>
      )}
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
  place: { maxWidth: 260, gap: SPACE.xs },
  placeName: { flexShrink: 1 },
  mark: { position: 'absolute', top: -6, right: -6 },
});

export default memo(EventChip);
