import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { PINNED_TEXT_SCALE } from '../../domain/routines/boardMetrics';
import { progressText } from '../../domain/routines/completions';
import { useIsTablet, useTheme } from '../../hooks/useTheme';
import { tintOf } from '../../utils/color';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';
import { useProgress } from './useProgress';

const TEXT = { bold: true, numberOfLines: 1, maxFontSizeMultiplier: PINNED_TEXT_SCALE };

/** A column's name and count. Its `way` from what is in view is "up" or "down", or it has none. */
const JumpButton = ({ column, way, isCrowded, onPress }) => {
  const { owner } = column;
  const { done, total, color } = useProgress(column);
  const isTablet = useIsTablet();
  const tint = tintOf(owner.color, useTheme());
  return (
    <Tap
      aria-label={`Go to ${owner.name}, ${progressText(done, total)}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: tint, borderColor: way ? tint : color }]}
    >
      {isTablet && way && <Icon name={`arrow-${way}`} size={16} color={color} />}
      <View style={[styles.words, !isCrowded && styles.oneLine]}>
        <Label {...TEXT} size={isTablet ? 'body' : 'small'} style={styles.name}>
          {owner.name}
        </Label>
        <Label {...TEXT} size={isTablet ? 'small' : 'caption'} style={{ color }}>
          {total > 0 ? `${done}/${total}` : '–'}
        </Label>
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1, alignItems: 'center' },
  oneLine: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1, maxWidth: '100%' },
});

export default JumpButton;
