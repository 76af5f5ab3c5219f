import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../../redux/slices/clockSlice';
import { formatDay } from '../../utils/format';
import Cluster from './Cluster';
import EmptySlots from './EmptySlots';
import MealSlot from './MealSlot';
import NowLine from './NowLine';
import { Plate } from './Plate';
import { usePlacedDay } from './usePlacedDay';

/** One day of the hour grid. It draws again only when its own events or meals change. */
const DayBody = ({ day, index, view }) => {
  const { agenda, lanes, meals } = usePlacedDay(day, index, view);
  const isToday = useSelector((state) => selectToday(state) === day);
  const { colors } = view.theme;
  const dayName = formatDay(day, 'EEE d MMM');
  // Keyed by position, the blocks of the week that a page held before are reused.
  const clusters = lanes.flatMap((lane) => lane.clusters.map((cluster) => ({ lane, cluster })));

  return (
    <View
      style={[
        styles.day,
        view.columns[index],
        isToday && { backgroundColor: colors.today, zIndex: 1 },
      ]}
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
      <EmptySlots day={day} lanes={lanes} view={view} />
      {meals.map((meal) => (
        <MealSlot key={meal.slot} meal={meal} day={day} dayName={dayName} view={view} />
      ))}
      {clusters.map((placed, position) => (
        <Cluster key={position} {...placed} agenda={agenda} dayName={dayName} view={view} />
      ))}
      {isToday && <NowLine minuteHeight={view.minuteHeight} />}
    </View>
  );
};

const styles = StyleSheet.create({ day: { position: 'absolute', top: 0, bottom: 0 } });

export default memo(DayBody);
