import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FONTS } from '../../config/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import WallHub from '../hub/WallHub';
import LiveTab from '../records/LiveTab';
import { useStoredData } from '../records/useStoredData';
import CrashGuard from './CrashGuard';
import FeedbackProvider from './FeedbackProvider';
import TapGuard from './TapGuard';
import { useClock } from './useClock';

const FONT_FILES = {
  [FONTS.regular]: Nunito_500Medium,
  [FONTS.bold]: Nunito_700Bold,
  ...Ionicons.font,
};

/** Starts the clock, waits for the stored data and the fonts, and frames every screen. */
const AppFrame = ({ children }) => {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasData = useStoredData();
  useClock();

  // Without its fonts the app still works, in the system's.
  const isReady = hasData && (hasFonts || fontError !== null);
  return (
    // Android draws edge to edge, so nothing shrinks for the keyboard. iOS uses scroll insets.
    <KeyboardAvoidingView
      role="main"
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={styles.frame}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LiveTab>
        {isReady && (
          <CrashGuard>
            <TapGuard>
              <WallHub>
                <FeedbackProvider>
                  <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
                    {children}
                  </SafeAreaView>
                </FeedbackProvider>
              </WallHub>
            </TapGuard>
          </CrashGuard>
        )}
      </LiveTab>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.background } }),
);

export default AppFrame;
