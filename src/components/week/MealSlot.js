import { FONTS } from '../../config/theme';
import { formatMinutes } from '../../utils/format';
import { Plate, PlateText } from './Plate';
import PlateIcon from './PlateIcon';

const NARROWEST_TITLED = 52;
const NARROWEST_WITH_ICON = 14;

const MealSlot = ({ meal, day, dayName, view }) => {
  const { colors } = view.theme;
  const height = (meal.end - meal.start) * view.minuteHeight - 1;
  const isTitled = meal.width >= NARROWEST_TITLED;
  const style = {
    left: meal.left + 1,
    top: meal.start * view.minuteHeight,
    height,
    flexDirection: 'row',
    justifyContent: 'center',
    borderRadius: height / 2,
    backgroundColor: colors.meal,
    ...(isTitled
      ? { maxWidth: meal.width - 2, paddingLeft: 22, paddingRight: 8 }
      : { width: meal.width - 2 }),
  };
  return (
    <Plate
      testID="meal-slot"
      label={[meal.title, meal.slot, dayName, formatMinutes(meal.start, view.hour12)].join(', ')}
      onPress={() => view.actions.openMeal(day, meal.slot)}
      style={style}
    >
      {meal.width >= NARROWEST_WITH_ICON && (
        <PlateIcon
          name="restaurant"
          size={12}
          height={height}
          color={colors.text}
          box={{ left: 0, width: isTitled ? 24 : style.width }}
        />
      )}
      {isTitled && (
        <PlateText
          size={12 * view.textScale}
          lineHeight={height}
          color={colors.text}
          font={FONTS.regular}
        >
          {meal.title}
        </PlateText>
      )}
    </Plate>
  );
};

export default MealSlot;
