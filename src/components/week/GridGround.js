// What every week shares, drawn once under the pages.
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { FONTS, RADIUS } from '../../config/theme';
import { slotAt } from '../../domain/week/slots';
import { themedStyles } from '../../hooks/useTheme';
import { selectShownWeek } from '../../redux/slices/week/weekSlice';
import { formatMinutes } from '../../utils/format';
import Tap from '../common/Tap';
import DayLines from './DayLines';
import GridText from './GridText';
import { WhileResting } from './Pager';
import { placedWeekOf } from './usePlacedWeek';

const HOURS = Array.from({ length: 23 }, (_, index) => index + 1);

/** The top and bottom borders of every other hour draw all the lines. */
const RULED_HOURS = HOURS.filter((hour) => hour % 2 === 1);

function labelOf(hour, { hour12, isTablet }) {
  const time = formatMinutes(hour * 60, hour12);
  if (isTablet) return hour12 ? time.replace(':00', '') : time;
  return time.replace(/:00 ?|m$/g, '');
}

/** A tap on the ground starts an event. Keyboards and screen readers use "Add event". */
const EmptySlots = ({ view }) => {
  const styles = useStyles();
  const store = useStore();
  const slot = useRef(null);
  const [lit, setLit] = useState(null);

  // The slot is where the touch began: Android measures a release from the view that it ends on.
  function pressIn({ nativeEvent: { locationX, locationY } }) {
    const state = store.getState();
    const { days } = placedWeekOf(state, selectShownWeek(state), view);
    slot.current = slotAt(days, locationX, locationY, view);
    setLit(slot.current.box);
  }

  function open() {
    const { day, index, start, person, card } = slot.current;
    if (day.form === 'slim') view.actions.widenDay(index);
    else if (card?.event) view.actions.openEvent(card.event);
    else view.actions.addEvent(day.agenda.day, start, person);
  }

  return (
    <Tap
      role="none"
      aria-hidden
      tabIndex={-1}
      testID="empty-slots"
      onPressIn={pressIn}
      onPressMove={() => setLit(null)}
      onPressOut={() => setLit(null)}
      onPress={open}
      style={styles.slots}
    >
      {lit && <View style={[styles.litSlot, lit]} />}
    </Tap>
  );
};

const GridGround = ({ view }) => {
  const styles = useStyles();
  const height = 60 * view.minuteHeight;
  const fontSize = (view.isTablet ? 12 : 11) * view.textScale;
  const label = { width: view.gutterWidth - 4, fontSize, lineHeight: 1.4 * fontSize };
  return (
    <>
      {HOURS.map((hour) => (
        <GridText
          key={hour}
          aria-hidden
          style={[styles.label, { ...label, top: hour * height - 0.7 * fontSize }]}
        >
          {labelOf(hour, view)}
        </GridText>
      ))}
      <View style={[styles.days, { left: view.gutterWidth }]}>
        {RULED_HOURS.map((hour) => (
          <View key={hour} style={[styles.hour, { top: hour * height, height: height + 1 }]} />
        ))}
        <WhileResting>
          <DayLines view={view} />
        </WhileResting>
        <EmptySlots view={view} />
      </View>
    </>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    label: {
      position: 'absolute',
      color: colors.quiet,
      fontFamily: FONTS.regular,
      textAlign: 'right',
    },
    days: { position: 'absolute', top: 0, right: 0, bottom: 0 },
    hour: {
      position: 'absolute',
      left: 0,
      right: 0,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.hourLine,
    },
    slots: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
    litSlot: {
      position: 'absolute',
      borderRadius: RADIUS.small,
      backgroundColor: colors.accentFill,
      opacity: 0.5,
      pointerEvents: 'none',
    },
  }),
);

export default memo(GridGround);
