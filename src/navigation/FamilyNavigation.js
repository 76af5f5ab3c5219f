import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useOpenedInvitations, useSyncOnLeaving } from '../components/sharing/useSharing';
import { useReducedMotion, useTheme } from '../hooks/useTheme';
import { selectStage } from '../redux/slices/onboarding/onboarding';
import JoinedScreen from '../screens/JoinedScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import FamilyTabs from './FamilyTabs';
import { linking } from './linking';
import { SHEETS } from './screens';
import StackFrame from './StackFrame';

const Stack = createStackNavigator();

const FIRST_SCREENS = {
  onboarding: { name: 'Onboarding', component: OnboardingScreen },
  recovery: { name: 'Recovery', component: RecoveryScreen },
  joining: { name: 'Joined', component: JoinedScreen },
  ready: { name: 'Tabs', component: FamilyTabs },
};

const frameScreen = (props) => <StackFrame {...props} />;

const FADE = { animation: 'fade' };
const NO_TIME = { animation: 'timing', config: { duration: 0 } };

// With "none", the stack switches a style on the screen beneath that makes a browser restyle it all.
const INSTANT = { ...FADE, transitionSpec: { open: NO_TIME, close: NO_TIME } };

const DOCUMENT_TITLE = { formatter: () => 'Family Command Center' };

/** The tabs, or what must come before them, under a stack of sheets. */
const FamilyNavigation = () => {
  const { colors, isDark } = useTheme();
  const stage = useSelector(selectStage);
  const transition = useReducedMotion() || Platform.OS === 'web' ? INSTANT : FADE;
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useOpenedInvitations(isReady ? navigation : null);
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
      <Stack.Navigator
        screenLayout={frameScreen}
        screenOptions={{ headerShown: false, ...transition, cardStyle: styles.fill }}
      >
        <Stack.Screen {...FIRST_SCREENS[stage]} />
        <Stack.Group navigationKey={stage} screenOptions={{ presentation: 'transparentModal' }}>
          {Object.entries(SHEETS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default FamilyNavigation;
