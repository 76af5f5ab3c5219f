import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { RADIUS } from '../../config/theme';
import { slotAt } from '../../domain/week/dayGeometry';
import { Plate } from './Plate';

/** The ground of a day, where a tap starts an event. Keyboards and screen readers use "Add event". */
const EmptySlots = ({ day, lanes, view }) => {
  const { minuteHeight, actions, theme } = view;
  const [slot, setSlot] = useState(null);

  // A browser's click carries offsets where a touch carries a location.
  const slotOf = ({
    nativeEvent: { offsetX, offsetY, locationX = offsetX, locationY = offsetY },
  }) => slotAt(lanes, locationX, locationY / minuteHeight);

  function open(event) {
    const { thinCluster, lane, start } = slotOf(event);
    if (thinCluster) actions.openCluster(thinCluster);
    else actions.addEvent(day, start, lane.id);
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID={`slots-${day}`}
      delayPressIn={0}
      onPressIn={(event) => setSlot(slotOf(event))}
      onPressOut={() => setSlot(null)}
      onPress={open}
      style={styles.ground}
    >
      {slot && (
        <Plate
          style={{
            left: slot.lane.left,
            top: slot.start * minuteHeight,
            width: slot.lane.width,
            height: (slot.end - slot.start) * minuteHeight,
            borderRadius: RADIUS.small,
            backgroundColor: theme.colors.accentFill,
            opacity: 0.3,
          }}
        />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
});

export default EmptySlots;
