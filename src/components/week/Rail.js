import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeOnDay } from '../../domain/week/spoken';
import { isSame } from '../../utils/collections';
import { boxStyle } from './boxStyle';
import ConflictBadge from './ConflictBadge';

const SPOKEN = { accessible: true, role: 'img' };
const SILENT = { 'aria-hidden': true };

/** A thin bar that says who and when. It is read out only on a slim day, which has no captions. */
const Rail = ({ rail, date, view }) => (
  <View
    testID="event-block"
    aria-label={describeOnDay(rail.piece.event, date, view)}
    {...(rail.isSpoken ? SPOKEN : SILENT)}
    style={[
      styles.rail,
      rail.badge && styles.raised,
      { ...boxStyle(rail), backgroundColor: view.palette[rail.person.id].line },
    ]}
  >
    {rail.badge && <ConflictBadge style={[styles.badge, boxStyle(rail.badge, rail)]} />}
  </View>
);

const styles = StyleSheet.create({
  rail: { position: 'absolute', borderRadius: 3, pointerEvents: 'none' },
  raised: { zIndex: 1 },
  badge: { position: 'absolute' },
});

export default memo(Rail, isSame);
