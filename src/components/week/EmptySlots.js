import { memo, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { RADIUS } from '../../config/theme';
import { slotAt } from '../../domain/week/dayGeometry';
import { selectDaysOfWeek } from '../../redux/slices/week/weekDays';
import { Plate } from './Plate';
import { placeDays } from './usePlacedDays';

/** The ground of a week, where a tap starts an event. Keyboards and screen readers use "Add event". */
const EmptySlots = ({ week, view }) => {
  const store = useStore();
  const { minuteHeight, actions, theme } = view;
  const [slot, setSlot] = useState(null);

  // A browser's click carries offsets where a touch carries a location.
  const slotOf = ({
    nativeEvent: { offsetX, offsetY, locationX = offsetX, locationY = offsetY },
  }) =>
    slotAt(
      placeDays(selectDaysOfWeek(store.getState(), week), view),
      locationX,
      locationY / minuteHeight,
    );

  function open(event) {
    const { thinCluster, day, lane, start } = slotOf(event);
    if (thinCluster) actions.openCluster(thinCluster);
    else actions.addEvent(day, start, lane.id);
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="empty-slots"
      delayPressIn={0}
      onPressIn={(event) => setSlot(slotOf(event))}
      onPressOut={() => setSlot(null)}
      onPress={open}
      style={styles.ground}
    >
      {slot && (
        <Plate
          style={{
            left: slot.left,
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

export default memo(EmptySlots);
