import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_INSET } from '../../domain/week/placeDay';
import { formatShortDay } from '../../utils/format';
import NowLine from './NowLine';
import Rail from './Rail';
import Tile from './Tile';

/**
 * One day of the hour grid. It draws again only when its own events or meals change. Keyed by
 * position, the views of the week that the page held before are reused.
 */
const DayBody = ({ placed: { agenda, column, rails, tiles }, view }) => {
  const { day, start, end } = agenda;
  const date = useMemo(() => ({ day, start, end, name: formatShortDay(day) }), [day, start, end]);
  return (
    <View style={[styles.day, { left: column.left + DAY_INSET, width: column.width - DAY_INSET }]}>
      {tiles.map((tile, position) => (
        <Tile key={position} tile={tile} date={date} view={view} />
      ))}
      {rails.map((rail, position) => (
        <Rail key={position} rail={rail} date={date} view={view} />
      ))}
      {agenda.isToday && <NowLine tiles={tiles} minuteHeight={view.minuteHeight} />}
    </View>
  );
};

const styles = StyleSheet.create({
  day: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
});

export default memo(DayBody);
