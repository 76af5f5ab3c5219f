import CalendarsScreen from '../screens/CalendarsScreen';
import ClusterScreen from '../screens/ClusterScreen';
import ConflictsScreen from '../screens/ConflictsScreen';
import EventEditorScreen from '../screens/EventEditorScreen';
import FamilyScreen from '../screens/FamilyScreen';
import MemberEditorScreen from '../screens/MemberEditorScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SummaryScreen from '../screens/SummaryScreen';
import TodayScreen from '../screens/TodayScreen';
import WeekScreen from '../screens/WeekScreen';
import * as kitchen from './kitchenScreens';
import * as routines from './routineScreens';
import * as sharing from './sharingScreens';

const ORDER = ['Today', 'Week', 'Shopping', 'Routines', 'Meals', 'Settings'];

/** An icon is named without "-outline", which it gets while its tab is not active. */
export const TABS = [
  { name: 'Today', icon: 'today', component: TodayScreen },
  { name: 'Week', icon: 'calendar', component: WeekScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
  ...kitchen.TABS,
  ...routines.TABS,
].sort((a, b) => ORDER.indexOf(a.name) - ORDER.indexOf(b.name));

/** The modal screens, by route name. */
export const SHEETS = {
  Calendars: CalendarsScreen,
  Cluster: ClusterScreen,
  Conflicts: ConflictsScreen,
  EventEditor: EventEditorScreen,
  Summary: SummaryScreen,
  Family: FamilyScreen,
  MemberEditor: MemberEditorScreen,
  ...kitchen.SHEETS,
  ...routines.SHEETS,
  ...sharing.SHEETS,
};
