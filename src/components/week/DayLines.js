import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { trackWidth } from '../../domain/week/captionedDay';

/** What all pages share: the line before each day, and below the head the track of its rails. */
const DayLines = ({ view, isInHead }) => {
  const { dayLine, track } = view.theme.colors;
  return view.columns.map(({ left, form }, index) => {
    const width = form === 'captioned' && !isInHead ? trackWidth(view) + 2 : 1;
    const colors = { borderColor: dayLine, backgroundColor: track };
    return <View key={index} style={[styles.line, { left, width, ...colors }]} />;
  });
};

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, pointerEvents: 'none' },
});

export default memo(DayLines);
