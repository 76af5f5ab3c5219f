import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createAction } from '@reduxjs/toolkit';
import { Activity, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import CrashGuard from '../components/app/CrashGuard';
import Toast from '../components/common/Toast';
import { useIsTabShown } from '../hooks/useIsTabShown';
import { TABS } from './screens';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

/** The Week stays awake while hidden, since it is the slowest tab to bring up to date. */
const WAKEFUL_TAB = 'Week';

const tabWoke = createAction('navigation/tabWoke');

/** A hidden tab sleeps: it keeps its state, but hears nothing from the store and draws nothing. */
const TabFrame = ({ route, children }) => {
  const dispatch = useDispatch();
  const isShown = useIsTabShown(route);
  const isAwake = isShown || route.name === WAKEFUL_TAB;

  // A waking component subscribes to the store again but does not read it. Any action makes it read.
  useEffect(() => {
    if (isAwake) dispatch(tabWoke());
  }, [isAwake, dispatch]);

  return (
    <View style={[styles.fill, !isShown && styles.behind]}>
      <Activity mode={isAwake ? 'visible' : 'hidden'}>
        <CrashGuard>{children}</CrashGuard>
      </Activity>
      {isShown && <Toast />}
    </View>
  );
};

const frameTab = (props) => <TabFrame {...props} />;
const drawTabBar = (props) => <TabBar {...props} />;

const FamilyTabs = () => (
  <Tabs.Navigator
    tabBar={drawTabBar}
    screenLayout={frameTab}
    screenOptions={{ headerShown: false }}
  >
    {TABS.map(({ name, getComponent }) => (
      <Tabs.Screen key={name} name={name} getComponent={getComponent} />
    ))}
  </Tabs.Navigator>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Browsers keep the other tabs in the page. This takes them out of reach but keeps their layout.
  behind: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});

export default FamilyTabs;
