import { useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import CrashGuard from '../components/app/CrashGuard';
import { HideSheetContext } from '../hooks/useSheetExit';

const Hideable = ({ children }) => {
  const [isHidden, setIsHidden] = useState(false);
  const hide = useCallback(() => setIsHidden(true), []);
  return (
    <View collapsable={false} style={[styles.frame, isHidden && styles.hidden]}>
      <HideSheetContext value={hide}>{children}</HideSheetContext>
    </View>
  );
};

/** Surrounds each screen of the root stack. */
const StackFrame = ({ navigation, children }) => (
  <Hideable>
    <CrashGuard onClose={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </CrashGuard>
  </Hideable>
);

const styles = StyleSheet.create({
  // As a layer of its own, a sheet leaves without a browser painting the screen beneath again.
  frame: { flex: 1, ...Platform.select({ web: { willChange: 'opacity' } }) },
  hidden: { opacity: 0 },
});

export default StackFrame;
