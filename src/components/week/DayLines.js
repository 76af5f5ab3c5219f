import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

/** The lines between the days, which are the same on every page. */
const DayLines = ({ view: { columns, theme } }) =>
  columns.map(({ left }, index) => (
    <View key={index} style={[styles.line, { left, backgroundColor: theme.colors.dayLine }]} />
  ));

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
});

export default memo(DayLines);
