import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS } from '../../config/theme';
import { rightOf } from '../../domain/week/boxes';
import { countOutside } from '../../domain/week/slots';
import { selectShownWeek } from '../../redux/slices/week/weekSlice';
import { formatDay } from '../../utils/format';
import { counted } from '../../utils/text';
import Icon from '../common/Icon';
import Tap from '../common/Tap';
import GridText from './GridText';
import { usePlacedWeek } from './usePlacedWeek';

const WIDTH = 30;
const ICONS = { earlier: 'chevron-up', later: 'chevron-down' };

/** Marks at the grid's edges for each day's events that are scrolled out of view. */
const EdgeHints = ({ view, visible, onReveal }) => {
  const { colors } = view.theme;
  const { days } = usePlacedWeek(useSelector(selectShownWeek), view);

  function drawHint({ agenda, column, form }, edge, count) {
    const width = Math.min(WIDTH, column.width);
    // Over the rails, or past the blocks' last column: where words are least likely to be.
    const left = view.gutterWidth + (form === 'blocks' ? rightOf(column) - width : column.left);
    return (
      <Tap
        key={`${agenda.day} ${edge}`}
        aria-label={`${counted(count, `${edge} event`)} on ${formatDay(agenda.day, 'EEEE')}`}
        hitSlop={10}
        onPress={() => onReveal(edge)}
        style={[styles.hint, styles[edge], { left, width, backgroundColor: colors.text }]}
      >
        <Icon name={ICONS[edge]} size={11} tone="card" />
        <GridText style={[styles.count, { color: colors.card }]}>{count}</GridText>
      </Tap>
    );
  }

  return days.flatMap((day) =>
    Object.entries(countOutside(day.pieces, visible))
      .filter(([, count]) => count > 0)
      .map(([edge, count]) => drawHint(day, edge, count)),
  );
};

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    height: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  earlier: { top: 1 },
  later: { bottom: 1 },
  count: { fontSize: 11 },
});

export default EdgeHints;
