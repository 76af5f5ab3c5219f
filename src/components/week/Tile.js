import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADIUS } from '../../config/theme';
import { isSame } from '../../utils/collections';
import { glyphOf, ICON_FONT } from '../common/iconFont';
import Tap from '../common/Tap';
import { boxStyle } from './boxStyle';
import ConflictBadge from './ConflictBadge';
import GridText from './GridText';
import { TILE_KINDS } from './tileKinds';

/** A second block of the same event can be tapped, but keyboards and screen readers pass it by. */
const UNSPOKEN = { 'aria-hidden': true, tabIndex: -1 };

/** Draws a tile of `domain/week`: a block, a caption, a meal or a count. */
const Tile = ({ tile, date, view }) => {
  const { testID, label, open, colors } = TILE_KINDS[tile.kind](tile, date, view);
  return (
    <Tap
      testID={testID}
      aria-label={label}
      {...(tile.isRepeat && UNSPOKEN)}
      onPress={open}
      style={[styles.box, { ...boxStyle(tile), backgroundColor: colors.ground }]}
    >
      {tile.tail && (
        <View
          style={[styles.box, { ...boxStyle(tile.tail, tile), backgroundColor: colors.tail }]}
        />
      )}
      {tile.texts.map((text, index) => (
        <GridText
          key={index}
          numberOfLines={text.isWhole ? undefined : text.lines}
          style={[
            styles.part,
            styles[text.role],
            {
              ...boxStyle(text, tile),
              fontSize: text.size,
              lineHeight: text.lineHeight,
              color: text.isInTail ? colors.onTail : (colors[text.role] ?? colors.text),
            },
          ]}
        >
          {text.role === 'icon' ? glyphOf('restaurant') : text.text}
        </GridText>
      ))}
      {tile.badge && <ConflictBadge style={[styles.part, boxStyle(tile.badge, tile)]} />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  box: { position: 'absolute', borderRadius: RADIUS.small },
  part: { position: 'absolute' },
  icon: { fontFamily: ICON_FONT },
  meal: { fontFamily: FONTS.regular },
  count: { textAlign: 'center' },
});

export default memo(Tile, isSame);
