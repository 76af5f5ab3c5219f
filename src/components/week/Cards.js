// The three kinds of card in a day: an event, a meal and a count. `domain/week/cards.js` fits their words.
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS, RADIUS } from '../../config/theme';
import { badgeRise } from '../../domain/week/cards';
import { describeCount, describeMeal, describeOnDay } from '../../domain/week/spoken';
import { fillColor, sharedStyle } from '../../hooks/useTheme';
import { isSame } from '../../utils/collections';
import { accentRoom } from '../../utils/fitText';
import { avatarFace } from '../common/Avatar';
import { glyphOf, ICON_FONT } from '../common/iconFont';
import Tap from '../common/Tap';
import ConflictBadge from './ConflictBadge';

/** A second card of the same event can be tapped, but keyboards and screen readers pass it by. */
const UNSPOKEN = { 'aria-hidden': true, tabIndex: -1 };

export const boxStyle = ({ left, top, width, height }) => ({ left, top, width, height });

/** A card's text. It is a function and not a component, since a week has hundreds. */
export const cardText = (text, lines, { fontSize, lineHeight }, color, style) => (
  <Text
    allowFontScaling={false}
    numberOfLines={lines}
    style={[textStyle(fontSize, lineHeight, color), style]}
  >
    {text}
  </Text>
);

export const cardAvatars = (people, { cardSizes, initialsOf, theme }, size = cardSizes.avatar) =>
  people.map((person, key) =>
    avatarFace(person, { initials: initialsOf(person), size, theme, style: styles.avatar, key }),
  );

const EventCard = ({ card, date, view }) => {
  const { event, title, note, place, bar } = card;
  const { cardSizes: sizes, theme } = view;
  const { tint, ink, line } = view.palette[card.person.id];
  const paddingTop = (card.wordsTop ?? 0) + card.paddingTop;
  const frame = { ...boxStyle(card), paddingLeft: card.inset, paddingTop };
  const [titleFont, titleStyle] = card.isOneLine
    ? [{ ...sizes.title, lineHeight: sizes.note.lineHeight }, { marginRight: sizes.padding + 2 }]
    : [sizes.title, [styles.ownLine, card.titleMargin > 0 && { paddingRight: card.titleMargin }]];
  const noteStyle = note.lines > 1 ? styles.ownLine : note.avatars.length > 0 && styles.time;
  return (
    <Tap
      testID={bar ? 'event-block' : 'event-caption'}
      aria-label={describeOnDay(event, date, view)}
      {...(!card.isSpoken && UNSPOKEN)}
      onPress={() => view.actions.openEvent(event)}
      style={[styles.card, bar && styles.withBar, fillColor(tint), frame]}
    >
      {cardText(title.text, title.lines, titleFont, theme.colors.text, titleStyle)}
      {note.text !== '' && cardText(note.text, 1, sizes.note, ink, noteStyle)}
      {cardAvatars(note.avatars, view)}
      {note.others > 0 && cardText(`+${note.others}`, 1, sizes.note, ink)}
      {place && cardText(place.text, place.lines, sizes.note, theme.colors.text, styles.place)}
      {bar && <View style={[styles.bar, fillColor(line), { ...bar, width: sizes.bar }]} />}
      {card.hasConflict && (
        <ConflictBadge size={sizes.badge} style={[styles.badge, { top: -badgeRise(sizes) }]} />
      )}
    </Tap>
  );
};

const MealCard = ({ card, date, view: { cardSizes: sizes, theme, hour12, actions } }) => {
  const { meal } = card.piece;
  const { quiet } = theme.colors;
  const frame = { ...boxStyle(card), paddingLeft: sizes.padding, paddingTop: sizes.paddingY };
  const icon = [styles.icon, { width: sizes.avatar }];
  return (
    <Tap
      testID="meal-slot"
      aria-label={describeMeal(meal, date.name, hour12)}
      onPress={() => actions.openMeal(date.day, meal.slot)}
      style={[styles.meal, frame]}
    >
      {card.hasIcon && cardText(glyphOf('restaurant'), 1, sizes.title, quiet, icon)}
      {cardText(card.title.text, card.title.lines, sizes.title, quiet, styles.mealName)}
    </Tap>
  );
};

/** "+N" is yellow where it stands for a conflict. */
const CountCard = ({ card, date, view: { theme, actions } }) => {
  const { badge, onBadge, line, text } = theme.colors;
  const [backgroundColor, color] = card.hasConflict ? [badge, onBadge] : [line, text];
  return (
    <Tap
      testID="more-events"
      aria-label={describeCount(card, date.name)}
      onPress={() => actions.openDay(date.day, card.person)}
      style={[styles.count, { ...boxStyle(card), backgroundColor }]}
    >
      {cardText(card.text, 1, { fontSize: card.fontSize }, color)}
    </Tap>
  );
};

/** The component for each `kind` of card. One draws again only when its own card has changed. */
export const CARDS = {
  event: memo(EventCard, isSame),
  meal: memo(MealCard, isSame),
  count: memo(CountCard, isSame),
};

const textStyle = sharedStyle((fontSize, lineHeight, color) => ({
  fontFamily: FONTS.bold,
  fontSize,
  lineHeight,
  color,
  includeFontPadding: false,
  ...accentRoom(fontSize),
}));

const styles = StyleSheet.create({
  // The parts flow in wrapping rows, which needs no view for the row of the time and the avatars.
  card: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    borderRadius: RADIUS.small,
  },
  withBar: { borderTopLeftRadius: 2, borderBottomLeftRadius: 2 },
  ownLine: { width: '100%' },
  time: { marginRight: 2 },
  avatar: { marginRight: 1 },
  place: { width: '100%', fontFamily: FONTS.regular },
  bar: { position: 'absolute', left: 0, borderRadius: 2, pointerEvents: 'none' },
  badge: { position: 'absolute', right: 0 },
  meal: { position: 'absolute', flexDirection: 'row', alignItems: 'flex-start' },
  icon: { fontFamily: ICON_FONT },
  mealName: { flex: 1, fontFamily: FONTS.regular },
  count: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
