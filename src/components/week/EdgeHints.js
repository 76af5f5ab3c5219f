import { memo } from 'react';
import { countOutside } from '../../domain/week/dayGeometry';
import { formatDay } from '../../utils/format';
import { counted } from '../../utils/text';
import { Plate, PlateText } from './Plate';
import PlateIcon from './PlateIcon';
import { usePaintedWeek } from './usePaintedWeek';
import { usePlacedDays } from './usePlacedDays';

const HEIGHT = 20;
const WIDEST = 44;

const EDGES = {
  earlier: { icon: 'chevron-up', place: { top: 2 } },
  later: { icon: 'chevron-down', place: { bottom: 2 } },
};

const DayHints = ({ placed: { agenda, column, lanes }, view, visible, onReveal }) => {
  const { colors } = view.theme;
  const width = Math.min(WIDEST, column.width - 2);

  return Object.entries(countOutside(lanes, visible))
    .filter(([, count]) => count > 0)
    .map(([edge, count]) => (
      <Plate
        key={edge}
        label={`${counted(count, `${edge} event`)} on ${formatDay(agenda.day, 'EEEE')}`}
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
  usePlacedDays(usePaintedWeek(), props.view).map((placed, index) => (
    <SteadyHints key={index} placed={placed} {...props} />
  ));

export default EdgeHints;
