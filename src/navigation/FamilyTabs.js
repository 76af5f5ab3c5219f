import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createAction } from '@reduxjs/toolkit';
import { Activity, createContext, memo, useContext, useDeferredValue, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import CrashGuard from '../components/app/CrashGuard';
import Icon from '../components/common/Icon';
import Label from '../components/common/Label';
import Tap from '../components/common/Tap';
import Toast from '../components/common/Toast';
import { SPACE } from '../config/theme';
import { IsTabShownContext } from '../hooks/useIsTabShown';
import { themedStyles, useIsTablet } from '../hooks/useTheme';
import { SHEETS, TABS } from './screens';

const Tabs = createBottomTabNavigator();

const Tab = memo(function Tab({ name, icon, isActive, onOpen }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const tone = isActive ? 'accent' : 'quiet';
  return (
    <Tap
      role="tab"
      aria-label={name}
      aria-selected={isActive}
      onPress={() => onOpen(name)}
      style={[styles.tab, isTablet && styles.wideTab]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Label
        size={isTablet ? 'body' : 'caption'}
        tone={tone}
        bold={isActive}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name}
      </Label>
    </Tap>
  );
});

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => (
        <Tab
          key={name}
          name={name}
          icon={icon}
          isActive={index === state.index}
          onOpen={navigation.navigate}
        />
      ))}
    </View>
  );
};

/** The Week stays awake while hidden, since it is the slowest tab to bring up to date. */
const WAKEFUL_TAB = 'Week';

const tabWoke = createAction('navigation/tabWoke');

/** The name of the tab on screen. `useNavigationState` misses a change that a sheet makes. */
const ShownTabContext = createContext(null);

/** A hidden tab sleeps: it keeps its state, but hears nothing from the store and draws nothing. */
const TabFrame = ({ route, children }) => {
  const dispatch = useDispatch();
  const isShown = useContext(ShownTabContext) === route.name;
  // Falling asleep stops every effect, which can wait until the next tab is on screen.
  const wasShown = useDeferredValue(isShown);
  const isAwake = isShown || wasShown || route.name === WAKEFUL_TAB;

  // A waking component subscribes to the store again but does not read it. Any action makes it read.
  useEffect(() => {
    if (isAwake) dispatch(tabWoke());
  }, [isAwake, dispatch]);

  return (
    <View style={[frameStyles.fill, !isShown && frameStyles.behind]}>
      <CrashGuard>
        <Activity mode={isAwake ? 'visible' : 'hidden'}>
          <IsTabShownContext value={isShown}>{children}</IsTabShownContext>
        </Activity>
      </CrashGuard>
      {isShown && <Toast />}
    </View>
  );
};

const frameTabs = ({ state, children }) => (
  <ShownTabContext value={state.routes[state.index].name}>{children}</ShownTabContext>
);
const frameTab = (props) => <TabFrame {...props} />;
const drawTabBar = (props) => <TabBar {...props} />;

/** By then the first screen, and the Week behind it, have been drawn. */
const LOAD_EDITOR_AFTER_MS = 2500;

const FamilyTabs = () => {
  useEffect(() => {
    const timer = setTimeout(SHEETS.EventEditor, LOAD_EDITOR_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs.Navigator
      tabBar={drawTabBar}
      layout={frameTabs}
      screenLayout={frameTab}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.bar,
    },
    tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center' },
    wideTab: { flexDirection: 'row', gap: SPACE.s },
  }),
);

const frameStyles = StyleSheet.create({
  fill: { flex: 1 },
  // Browsers keep the other tabs in the page. This takes them out of reach but keeps their layout.
  behind: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});

export default FamilyTabs;
