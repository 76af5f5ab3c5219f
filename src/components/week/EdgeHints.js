import { memo, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { countOutside } from '../../domain/week/dayGeometry';
import { selectShownWeek } from '../../redux/slices/weekSlice';
import { daysFrom } from '../../utils/days';
import { formatDay } from '../../utils/format';
import { counted } from '../../utils/text';
import { Plate, PlateText } from './Plate';
import PlateIcon from './PlateIcon';
import { usePlacedDay } from './usePlacedDay';

const HEIGHT = 20;
const WIDEST = 44;

const EDGES = {
  earlier: { icon: 'chevron-up', place: { top: 2 } },
  later: { icon: 'chevron-down', place: { bottom: 2 } },
};

const DayHints = ({ day, index, view, visible, onReveal }) => {
  const { lanes } = usePlacedDay(day, index, view);
  const { colors } = view.theme;
  const column = view.columns[index];
  const width = Math.min(WIDEST, column.width - 2);

  return Object.entries(countOutside(lanes, visible))
    .filter(([, count]) => count > 0)
    .map(([edge, count]) => (
      <Plate
        key={edge}
        label={`${counted(count, `${edge} event`)} on ${formatDay(day, 'EEEE')}`}
        onPress={() => onReveal(edge)}
        style={{
          ...EDGES[edge].place,
          left: view.gutterWidth + column.left + (column.width - width) / 2,
          width,
          flexDirection: 'row',
          justifyContent: 'center',
          borderRadius: HEIGHT / 2,
          backgroundColor: colors.text,
        }}
      >
        <PlateIcon name={EDGES[edge].icon} size={12} height={HEIGHT} color={colors.card} />
        <PlateText size={12} lineHeight={HEIGHT} color={colors.card}>
          {count}
        </PlateText>
      </Plate>
    ));
};

const SteadyHints = memo(DayHints);

/** Marks at the grid's edges for each day's events that are scrolled out of view. */
const EdgeHints = (props) =>
  daysFrom(useDeferredValue(useSelector(selectShownWeek)), 7).map((day, index) => (
    <SteadyHints key={index} day={day} index={index} {...props} />
  ));

export default EdgeHints;
