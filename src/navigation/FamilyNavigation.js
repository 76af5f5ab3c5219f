import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import CrashGuard from '../components/app/CrashGuard';
import Toast from '../components/common/Toast';
import { useBackToToday } from '../components/hub/useBackToToday';
import StorageNotices from '../components/records/StorageNotices';
import { useOpenedInvitations, useSyncOnLeaving } from '../components/sharing/useSharing';
import { useReducedMotion, useTheme } from '../hooks/useTheme';
import { selectStage } from '../redux/slices/onboarding/onboarding';
import FamilyTabs from './FamilyTabs';
import { linking } from './linking';
import { SHEETS } from './screens';

/** Surrounds each screen of the root stack. Sheets and tabs have their own place for a toast. */
const StackFrame = ({ navigation, showsToast, children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <CrashGuard onClose={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </CrashGuard>
      {showsToast && <Toast inset={bottom} />}
    </View>
  );
};

const Stack = createStackNavigator();

const frameScreen = (props) => <StackFrame {...props} />;
const frameWithToast = (props) => <StackFrame showsToast {...props} />;

const FIRST_SCREENS = {
  onboarding: {
    name: 'Onboarding',
    getComponent: () => require('../screens/OnboardingScreen').default,
    layout: frameWithToast,
  },
  recovery: {
    name: 'Recovery',
    getComponent: () => require('../screens/RecoveryScreen').default,
    layout: frameWithToast,
  },
  joining: {
    name: 'Joined',
    getComponent: () => require('../screens/JoinedScreen').default,
    layout: frameWithToast,
  },
  ready: { name: 'Tabs', getComponent: () => FamilyTabs },
};

/** In any other `headerMode`, a browser repaints the tabs whenever a sheet opens or closes. */
const NO_HEADER = { headerShown: false, headerMode: 'float' };

const BRIEFLY = { animation: 'timing', config: { duration: 120 } };
const AT_ONCE = { animation: 'timing', config: { duration: 0 } };

/** A sheet closes at once, so that what was saved can be seen and touched without a wait. */
const FADE = { animation: 'fade', transitionSpec: { open: BRIEFLY, close: AT_ONCE } };
const INSTANT = { animation: 'none' };

const DOCUMENT_TITLE = { formatter: () => 'Family Command Center' };

/** The tabs, or what must come before them, under a stack of sheets. */
const FamilyNavigation = () => {
  const { colors, isDark } = useTheme();
  const stage = useSelector(selectStage);
  const transition = useReducedMotion() ? INSTANT : FADE;
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useOpenedInvitations(isReady ? navigation : null);
  useBackToToday(isReady ? navigation : null);
  useSyncOnLeaving();

  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
    >
      <StorageNotices />
      <Stack.Navigator
        screenLayout={frameScreen}
        screenOptions={{ ...NO_HEADER, ...transition, cardStyle: styles.fill }}
      >
        <Stack.Screen {...FIRST_SCREENS[stage]} />
        <Stack.Group navigationKey={stage} screenOptions={{ presentation: 'transparentModal' }}>
          {Object.entries(SHEETS).map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default FamilyNavigation;
