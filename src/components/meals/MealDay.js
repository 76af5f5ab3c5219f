import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MEAL_SLOTS } from '../../config/meals';
import { RADIUS, SPACE } from '../../config/theme';
import { themedStyles, useIsTablet } from '../../hooks/useTheme';
import { selectMealsOfDay } from '../../redux/slices/meals/mealSelectors';
import { formatDay } from '../../utils/format';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';
import Tap from '../common/Tap';

const DATE_WIDTH = 150;

/** In a narrower window, at the usual text size, a day's slots would break their words. */
const ONE_ROW_WIDTH = 280;

const Slot = ({ date, slot, title, isStacked }) => {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { navigate } = useNavigation();
  return (
    <Tap
      aria-label={`${slot.label}, ${formatDay(date)}: ${title ?? 'not planned'}`}
      onPress={() => navigate('MealEditor', { date, slot: slot.id })}
      style={[
        styles.slot,
        !isStacked && styles.sharing,
        isTablet && styles.wideSlot,
        title ? styles.filled : styles.empty,
      ]}
    >
      <Label size={isTablet ? 'small' : 'caption'} tone="quiet">
        {slot.label}
      </Label>
      {title ? (
        <Label bold size={isTablet ? 'large' : 'small'} numberOfLines={isTablet ? 2 : 3}>
          {title}
        </Label>
      ) : (
        <Icon name="add" tone="accent" />
      )}
    </Tap>
  );
};

/** A day of the plan with its three slots. */
const MealDay = ({ date, isToday, onLayout }) => {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < ONE_ROW_WIDTH * fontScale + (isTablet ? DATE_WIDTH * fontScale : 0);
  const meals = useSelector((state) => selectMealsOfDay(state, date));
  return (
    <View style={[styles.day, isTablet && styles.wideDay]} onLayout={onLayout}>
      <Label
        heading={2}
        size={isTablet ? 'large' : 'body'}
        tone={isToday ? 'accent' : 'text'}
        style={isTablet && [styles.date, { width: DATE_WIDTH * fontScale }]}
      >
        {formatDay(date, 'EEEE d')}
        {isToday && `${isTablet ? '\n' : ' · '}Today`}
      </Label>
      <Row style={[styles.slots, isTablet && styles.wideSlots, isStacked && styles.stacked]}>
        {MEAL_SLOTS.map((slot) => (
          <Slot
            key={slot.id}
            date={date}
            slot={slot}
            isStacked={isStacked}
            title={meals.find((meal) => meal.slot === slot.id)?.title}
          />
        ))}
      </Row>
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    day: { gap: SPACE.xs },
    wideDay: { flexGrow: 1, flexDirection: 'row' },
    date: { alignSelf: 'center' },
    slots: { alignItems: 'stretch' },
    wideSlots: { flex: 1, gap: SPACE.m },
    stacked: { flexDirection: 'column' },
    sharing: { flex: 1 },
    slot: {
      padding: SPACE.s + 2,
      borderWidth: 1,
      borderRadius: RADIUS.card,
    },
    wideSlot: { justifyContent: 'center', paddingHorizontal: SPACE.l },
    filled: { borderColor: colors.card, backgroundColor: colors.card, boxShadow: shadow },
    empty: { borderColor: colors.outline, borderStyle: 'dashed' },
  }),
);

export default MealDay;
