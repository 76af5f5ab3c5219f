import RoutinesScreen from '../screens/RoutinesScreen';
import StarterChecklistScreen from '../screens/StarterChecklistScreen';
import TaskEditorScreen from '../screens/TaskEditorScreen';

export const TABS = [{ name: 'Routines', icon: 'checkmark-circle', component: RoutinesScreen }];
export const SHEETS = { StarterChecklist: StarterChecklistScreen, TaskEditor: TaskEditorScreen };
