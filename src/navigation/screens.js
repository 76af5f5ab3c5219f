import CalendarsScreen from '../screens/CalendarsScreen';
import FamilyScreen from '../screens/FamilyScreen';
import MemberEditorScreen from '../screens/MemberEditorScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TodayScreen from '../screens/TodayScreen';
import * as kitchen from './kitchenScreens';
import * as routines from './routineScreens';
import * as sharing from './sharingScreens';

const ORDER = ['Today', 'Week', 'Shopping', 'Routines', 'Meals', 'Settings'];

/** An icon is named without "-outline", which it gets while its tab is not active. */
export const TABS = [
  { name: 'Today', icon: 'today', component: TodayScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
  ...kitchen.TABS,
  ...routines.TABS,
].sort((a, b) => ORDER.indexOf(a.name) - ORDER.indexOf(b.name));

/** The modal screens, by route name. */
export const SHEETS = {
  Calendars: CalendarsScreen,
  Family: FamilyScreen,
  MemberEditor: MemberEditorScreen,
  ...kitchen.SHEETS,
  ...routines.SHEETS,
  ...sharing.SHEETS,
};
