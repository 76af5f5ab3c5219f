import { memo } from 'react';
import { formatDay } from '../../utils/format';
import DayEvents from './DayEvents';
import MealSlot from './MealSlot';
import NowLine from './NowLine';
import { Plate } from './Plate';

/** One day of the hour grid. It draws again only when its own events or meals change. */
const DayBody = ({ placed: { agenda, column, lanes, meals }, view }) => {
  const { day, isToday } = agenda;
  const { colors } = view.theme;
  const dayName = formatDay(day, 'EEE d MMM');

  return (
    <Plate
      style={{
        ...column,
        top: 0,
        bottom: 0,
        ...(isToday ? { backgroundColor: colors.today, zIndex: 1 } : { zIndex: 0 }),
      }}
    >
      {lanes.map(({ id, left }, position) => (
        <Plate
          key={id}
          style={{
            left,
            top: 0,
            bottom: 0,
            width: 1,
            backgroundColor: position === 0 ? colors.dayLine : colors.laneLine,
          }}
        />
      ))}
      {meals.map((meal) => (
        <MealSlot key={meal.slot} meal={meal} day={day} dayName={dayName} view={view} />
      ))}
      <DayEvents agenda={agenda} lanes={lanes} dayName={dayName} view={view} />
      {isToday && <NowLine minuteHeight={view.minuteHeight} />}
    </Plate>
  );
};

export default memo(DayBody);
