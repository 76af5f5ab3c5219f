import { ScrollView, StyleSheet } from 'react-native';
import { MESSAGE_ROOM } from '../../config/messages';
import { SPACE } from '../../config/theme';
import { useKeptScroll } from '../../hooks/useKeptScroll';

/** Padded content that scrolls, and keeps the field being typed in clear of the keyboard. */
const ScrollArea = ({ contentStyle, ...props }) => (
  <ScrollView
    automaticallyAdjustKeyboardInsets
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentStyle]}
    {...props}
    {...useKeptScroll(props)}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingBottom: MESSAGE_ROOM },
});

export default ScrollArea;
