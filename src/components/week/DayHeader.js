import { memo } from 'react';
import { formatDay } from '../../utils/format';
import { initialOf } from '../../utils/text';
import { Plate, PlateText } from './Plate';

const NARROWEST_NAMED = 44;
const NARROWEST_INITIALLED = 9;

/** The date in as many words, on one or two lines, as the column has room for. */
function datePatterns(width) {
  if (width >= 140) return { size: 18, lines: ['EEEE d'] };
  if (width >= 64) return { size: 16, lines: ['EEE d'] };
  return { size: 12, lines: [width >= 27 ? 'EEE' : 'EEEEE', 'd'] };
}

function laneLabel({ id, left, width }, { lanes, textScale }) {
  const { name, ink } = lanes.find((lane) => lane.id === id);
  const isNamed = width >= NARROWEST_NAMED * textScale;
  const initial = width >= NARROWEST_INITIALLED ? initialOf(name) : ' ';
  return (
    <PlateText
      key={id}
      centered
      isWhole={!isNamed}
      size={Math.min((isNamed ? 13 : 11) * textScale, Math.max(width - 1, NARROWEST_INITIALLED))}
      lineHeight={18 * textScale}
      color={ink}
      box={{ left: left + 1, bottom: 0, width: width - 1, borderBottomWidth: 3, borderColor: ink }}
    >
      {isNamed ? name : initial}
    </PlateText>
  );
}

/** A day's date and the names of its lanes. A tap makes it the wide day. */
const DayHeader = ({ placed: { agenda, column, lanes }, index, view }) => {
  const { day, isToday } = agenda;
  const { colors } = view.theme;
  const { size, lines } = datePatterns(column.width / view.textScale);
  const hasLaneLabels = lanes.length > 1;
  const style = {
    ...column,
    height: view.headerHeight,
    justifyContent: 'center',
    paddingBottom: hasLaneLabels ? 18 * view.textScale : 0,
  };
  return (
    <Plate
      label={`${formatDay(day)}${isToday ? ', today' : ''}`}
      onPress={() => view.actions.widenDay(index)}
      style={style}
    >
      {(hasLaneLabels && lines.length > 1 ? ['EEE d'] : lines).map((pattern) => (
        <PlateText
          key={pattern}
          isWhole
          centered
          size={size * view.textScale}
          lineHeight={(size + 5) * view.textScale}
          color={isToday ? colors.accent : colors.text}
        >
          {formatDay(day, pattern)}
        </PlateText>
      ))}
      {hasLaneLabels && lanes.map((lane) => laneLabel(lane, view))}
    </Plate>
  );
};

export default memo(DayHeader);
