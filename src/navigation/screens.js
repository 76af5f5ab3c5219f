// Each screen is required inside a function, so that its modules run only when it is first opened.

/** An icon is named without "-outline", which it gets while its tab is not active. */
export const TABS = [
  { name: 'Today', icon: 'today', getComponent: () => require('../screens/TodayScreen').default },
  { name: 'Week', icon: 'calendar', getComponent: () => require('../screens/WeekScreen').default },
  {
    name: 'Shopping',
    icon: 'cart',
    getComponent: () => require('../screens/ShoppingScreen').default,
  },
  {
    name: 'Routines',
    icon: 'checkmark-circle',
    getComponent: () => require('../screens/RoutinesScreen').default,
  },
  {
    name: 'Meals',
    icon: 'restaurant',
    getComponent: () => require('../screens/MealsScreen').default,
  },
  {
    name: 'Settings',
    icon: 'settings',
    getComponent: () => require('../screens/SettingsScreen').default,
  },
];

/** The modal screens, by route name. */
export const SHEETS = {
  CalendarEditor: () => require('../screens/CalendarEditorScreen').default,
  Calendars: () => require('../screens/CalendarsScreen').default,
  Conflicts: () => require('../screens/ConflictsScreen').default,
  Day: () => require('../screens/DayScreen').default,
  EventEditor: () => require('../screens/EventEditorScreen').default,
  Family: () => require('../screens/FamilyScreen').default,
  InviteAccept: () => require('../screens/InviteAcceptScreen').default,
  ItemEditor: () => require('../screens/ItemEditorScreen').default,
  ListEditor: () => require('../screens/ListEditorScreen').default,
  MakeRoom: () => require('../screens/MakeRoomScreen').default,
  MealEditor: () => require('../screens/MealEditorScreen').default,
  MemberEditor: () => require('../screens/MemberEditorScreen').default,
  Month: () => require('../screens/MonthScreen').default,
  PasteNote: () => require('../screens/PasteNoteScreen').default,
  Recipe: () => require('../screens/RecipeScreen').default,
  RecipeEditor: () => require('../screens/RecipeEditorScreen').default,
  Recipes: () => require('../screens/RecipesScreen').default,
  Restore: () => require('../screens/RestoreScreen').default,
  ShoppingLists: () => require('../screens/ShoppingListsScreen').default,
  StarterChecklist: () => require('../screens/StarterChecklistScreen').default,
  Summary: () => require('../screens/SummaryScreen').default,
  TaskEditor: () => require('../screens/TaskEditorScreen').default,
};
