import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, RADIUS } from '../../config/theme';
import { slotAt } from '../../domain/week/slots';
import Tap from '../common/Tap';

/** The ground of a week, where a tap starts an event. Keyboards and screen readers use "Add event". */
const EmptySlots = ({ days, view }) => {
  const { actions } = view;
  const [pressed, setPressed] = useState(null);

  // A browser's click carries offsets where a touch carries a location.
  const slotOf = ({
    nativeEvent: { offsetX, offsetY, locationX = offsetX, locationY = offsetY },
  }) => slotAt(days, locationX, locationY, view);

  function open(event) {
    const { day, index, start, person, rail } = slotOf(event);
    if (day.form === 'slim') actions.widenDay(index);
    else if (rail) actions.openEvent(rail.piece.event);
    else actions.addEvent(day.agenda.day, start, person);
  }

  return (
    <Tap
      role="none"
      aria-hidden
      tabIndex={-1}
      testID="empty-slots"
      onPressIn={(event) => setPressed(slotOf(event).box)}
      onPressOut={() => setPressed(null)}
      onPress={open}
      style={styles.ground}
    >
      {pressed && <View style={[styles.slot, pressed]} />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
  slot: {
    position: 'absolute',
    borderRadius: RADIUS.small,
    backgroundColor: FIXED_COLORS.accentFill,
    opacity: 0.5,
    pointerEvents: 'none',
  },
});

export default EmptySlots;
