import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CrashGuard from '../components/app/CrashGuard';
import Toast from '../components/common/Toast';

/** Surrounds each screen of the root stack. Sheets and tabs have their own place for a toast. */
const StackFrame = ({ navigation, showsToast, children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <CrashGuard onClose={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </CrashGuard>
      {showsToast && <Toast inset={bottom} />}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1 } });

export default StackFrame;
