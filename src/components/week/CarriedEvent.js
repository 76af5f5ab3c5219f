import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector } from 'react-redux';
import { LIFTED_TRANSFORM } from '../../config/dragging';
import { RADIUS, SPACE } from '../../config/theme';
import {
  cardBoxesOf,
  changeOf,
  describeChange,
  eventAfter,
  outlinesOf,
} from '../../domain/week/landing';
import { themedStyles, useReducedMotion } from '../../hooks/useTheme';
import { selectOwners } from '../../redux/slices/calendar/calendarLinks';
import { selectEvents } from '../../redux/slices/calendar/eventSelectors';
import { leftToRight } from '../../utils/direction';
import Icon from '../common/Icon';
import Label from '../common/Label';

/** Between the finger and the label, so that neither hides the outline. */
const LABEL_GAP = 40;
const WIDEST_LABEL = 300;

/** Keeps its children above the finger, and on the board. */
const AboveFinger = ({ finger, grip, view, children }) => {
  const styles = useStyles();
  const size = useSharedValue(null);
  const { width: boardWidth, height: hoursHeight } = grip;
  const highest = SPACE.xs - (view.height - hoursHeight);
  const margin = SPACE.s;

  const place = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    const { width, height } = size.get() ?? { width: 0, height: 0 };
    const left = Math.max(margin, Math.min(x - width / 2, boardWidth - width - margin));
    const top = Math.max(highest, Math.min(y, hoursHeight) - LABEL_GAP - height);
    return { opacity: width > 0 ? 1 : 0, transform: [{ translateX: left }, { translateY: top }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) => size.set(layout)}
      style={[
        styles.floating,
        { maxWidth: Math.min(WIDEST_LABEL * view.textScale, boardWidth - 2 * SPACE.l) },
        place,
      ]}
    >
      {children}
    </Animated.View>
  );
};

const LandingLines = ({ event, change, owners, ink, view: { members, hour12 } }) => {
  const styles = useStyles();
  const events = useSelector(selectEvents);
  const { when, who, clash } = describeChange(event, change, { events, owners, members, hour12 });
  const tone = clash ? 'warning' : 'accent';
  return (
    <>
      <Label bold size="small" style={{ color: ink }}>
        {when}
      </Label>
      {who && (
        <Label bold size="small">
          {leftToRight(who)}
        </Label>
      )}
      <View style={styles.verdict}>
        <Icon name={clash ? 'warning' : 'checkmark'} size={15} tone={tone} />
        <Label bold size="small" tone={tone} numberOfLines={2} style={styles.words}>
          {clash ? leftToRight(clash) : 'No clash'}
        </Label>
      </View>
    </>
  );
};

/**
 * A lifted event: a veil over its cards, an outline where it would land, and a label that follows
 * the finger. It is drawn again only when the landing changes.
 */
const CarriedEvent = ({ hold, motion: { finger, landing }, view }) => {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const owners = useSelector(selectOwners);
  const [shownLanding, showLanding] = useState({ days: 0, minutes: 0, toLane: -1 });
  useAnimatedReaction(
    () => landing.get(),
    (current) => scheduleOnRN(showLanding, current),
  );

  const { event, person, days, scrolled, grip } = hold;
  const { line, ink, tint } = view.palette[person.id];
  const change = shownLanding && changeOf(hold, shownLanding);
  const outlines = change ? outlinesOf(eventAfter(event, change, owners), days, view) : [];
  const onScreen = (box) => ({
    ...box,
    left: box.left + view.gutterWidth,
    top: box.top - scrolled,
  });

  return (
    <View aria-hidden style={styles.layer}>
      <View style={[styles.layer, styles.clipped]}>
        {cardBoxesOf(event, days).map((box, index) => (
          <View key={index} style={[styles.veil, onScreen(box)]} />
        ))}
        {outlines.map((box, index) => (
          <View
            key={index}
            testID="drag-outline"
            style={[styles.outline, onScreen(box), { borderColor: line, backgroundColor: tint }]}
          />
        ))}
      </View>
      <AboveFinger finger={finger} grip={grip} view={view}>
        <View
          testID="drag-label"
          style={[styles.label, { borderColor: line }, !isStill && styles.lifted]}
        >
          <Label bold numberOfLines={1}>
            {event.title}
          </Label>
          {change ? (
            <LandingLines event={event} change={change} owners={owners} ink={ink} view={view} />
          ) : (
            <Label size="small" tone="quiet">
              Let go to leave it where it was
            </Label>
          )}
        </View>
      </AboveFinger>
    </View>
  );
};

const useStyles = themedStyles(({ colors, liftedShadow }) =>
  StyleSheet.create({
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    clipped: { overflow: 'hidden' },
    veil: {
      position: 'absolute',
      borderRadius: RADIUS.small,
      backgroundColor: colors.card,
      opacity: 0.7,
    },
    outline: {
      position: 'absolute',
      borderWidth: 2,
      borderStyle: 'dashed',
      borderRadius: RADIUS.small,
      opacity: 0.8,
    },
    floating: { position: 'absolute', left: 0, top: 0 },
    label: {
      paddingVertical: SPACE.s,
      paddingHorizontal: SPACE.m,
      borderLeftWidth: 5,
      borderRadius: RADIUS.card,
      backgroundColor: colors.raised,
      boxShadow: liftedShadow,
    },
    lifted: { transform: LIFTED_TRANSFORM },
    verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    words: { flexShrink: 1 },
  }),
);

export default CarriedEvent;
