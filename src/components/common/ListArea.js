import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MESSAGE_ROOM } from '../../config/messages';
import { SPACE } from '../../config/theme';
import { useKeptScroll } from '../../hooks/useKeptScroll';

/** Like ScrollArea, for a list of any length: only the rows near the screen are drawn. */
const ListArea = ({ header, ...props }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      // Clipping would take the focus from a field in the header.
      removeClippedSubviews={false}
      initialNumToRender={14}
      // Two screens either side. The default of ten would mount hundreds of rows.
      windowSize={5}
      ListHeaderComponent={header && <>{header}</>}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.content, { paddingBottom: MESSAGE_ROOM + bottom }]}
      {...props}
      {...useKeptScroll(props)}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.l },
  header: { gap: SPACE.l, marginBottom: SPACE.s },
});

export default ListArea;
