import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CrashGuard from '../components/app/CrashGuard';
import { HideSheetContext } from '../hooks/useSheetExit';

/** Surrounds each screen of the root stack. */
const StackFrame = ({ navigation, children }) => {
  const [isHidden, setIsHidden] = useState(false);
  const hide = useCallback(() => setIsHidden(true), []);
  return (
    <View collapsable={false} style={[styles.frame, isHidden && styles.hidden]}>
      <HideSheetContext value={hide}>
        <CrashGuard onClose={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </CrashGuard>
      </HideSheetContext>
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1 }, hidden: { opacity: 0 } });

export default StackFrame;
