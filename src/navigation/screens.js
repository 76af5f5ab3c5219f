// Each screen is named inside a function, so that its modules run only when it is first opened.
import CalendarEditorScreen from '../screens/CalendarEditorScreen';
import CalendarsScreen from '../screens/CalendarsScreen';
import ConflictsScreen from '../screens/ConflictsScreen';
import DayScreen from '../screens/DayScreen';
import EventEditorScreen from '../screens/EventEditorScreen';
import FamilyScreen from '../screens/FamilyScreen';
import InviteAcceptScreen from '../screens/InviteAcceptScreen';
import ItemEditorScreen from '../screens/ItemEditorScreen';
import ListEditorScreen from '../screens/ListEditorScreen';
import MakeRoomScreen from '../screens/MakeRoomScreen';
import MealEditorScreen from '../screens/MealEditorScreen';
import MealsScreen from '../screens/MealsScreen';
import MemberEditorScreen from '../screens/MemberEditorScreen';
import MonthScreen from '../screens/MonthScreen';
import PasteNoteScreen from '../screens/PasteNoteScreen';
import RecipeEditorScreen from '../screens/RecipeEditorScreen';
import RecipeScreen from '../screens/RecipeScreen';
import RecipesScreen from '../screens/RecipesScreen';
import RestoreScreen from '../screens/RestoreScreen';
import RoutinesScreen from '../screens/RoutinesScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ShoppingListsScreen from '../screens/ShoppingListsScreen';
import ShoppingScreen from '../screens/ShoppingScreen';
import StarterChecklistScreen from '../screens/StarterChecklistScreen';
import SummaryScreen from '../screens/SummaryScreen';
import TaskEditorScreen from '../screens/TaskEditorScreen';
import TodayScreen from '../screens/TodayScreen';
import WeekScreen from '../screens/WeekScreen';

/** An icon is named without "-outline", which it gets while its tab is not active. */
export const TABS = [
  { name: 'Today', icon: 'today', getComponent: () => TodayScreen },
  { name: 'Week', icon: 'calendar', getComponent: () => WeekScreen },
  { name: 'Shopping', icon: 'cart', getComponent: () => ShoppingScreen },
  { name: 'Routines', icon: 'checkmark-circle', getComponent: () => RoutinesScreen },
  { name: 'Meals', icon: 'restaurant', getComponent: () => MealsScreen },
  { name: 'Settings', icon: 'settings', getComponent: () => SettingsScreen },
];

/** The modal screens, by route name. */
export const SHEETS = {
  CalendarEditor: () => CalendarEditorScreen,
  Calendars: () => CalendarsScreen,
  Conflicts: () => ConflictsScreen,
  Day: () => DayScreen,
  EventEditor: () => EventEditorScreen,
  Family: () => FamilyScreen,
  InviteAccept: () => InviteAcceptScreen,
  ItemEditor: () => ItemEditorScreen,
  ListEditor: () => ListEditorScreen,
  MakeRoom: () => MakeRoomScreen,
  MealEditor: () => MealEditorScreen,
  MemberEditor: () => MemberEditorScreen,
  Month: () => MonthScreen,
  PasteNote: () => PasteNoteScreen,
  Recipe: () => RecipeScreen,
  RecipeEditor: () => RecipeEditorScreen,
  Recipes: () => RecipesScreen,
  Restore: () => RestoreScreen,
  ShoppingLists: () => ShoppingListsScreen,
  StarterChecklist: () => StarterChecklistScreen,
  Summary: () => SummaryScreen,
  TaskEditor: () => TaskEditorScreen,
};
