import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Button from '../common/Button';
import { placed, positionAt, useSpot } from './useSpot';

const ColumnFooter = ({ column, start, owner, metrics }) => {
  const { navigate } = useNavigation();
  const spot = useSpot('footers', column, start);
  const motion = useAnimatedStyle(() => positionAt(spot));
  return (
    <Animated.View style={[placed, { width: metrics.cardWidth }, motion]}>
      <Button
        kind="plain"
        icon="add"
        label="Add task"
        aria-label={`Add task for ${owner.name}`}
        onPress={() => navigate('TaskEditor', { ownerId: owner.id })}
      />
    </Animated.View>
  );
};

export default memo(ColumnFooter);
