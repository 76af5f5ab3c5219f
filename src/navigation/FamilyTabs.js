import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import CrashGuard from '../components/app/CrashGuard';
import Toast from '../components/common/Toast';
import { useIsTabShown } from '../hooks/useIsTabShown';
import { TABS } from './screens';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const TabFrame = ({ route, children }) => {
  const isShown = useIsTabShown(route);
  return (
    <View style={[styles.fill, !isShown && styles.behind]}>
      <CrashGuard>{children}</CrashGuard>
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
