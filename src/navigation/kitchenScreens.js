import ItemEditorScreen from '../screens/ItemEditorScreen';
import MealEditorScreen from '../screens/MealEditorScreen';
import MealsScreen from '../screens/MealsScreen';
import PasteNoteScreen from '../screens/PasteNoteScreen';
import RecipeEditorScreen from '../screens/RecipeEditorScreen';
import RecipeScreen from '../screens/RecipeScreen';
import RecipesScreen from '../screens/RecipesScreen';
import ShoppingListsScreen from '../screens/ShoppingListsScreen';
import ShoppingScreen from '../screens/ShoppingScreen';

export const TABS = [
  { name: 'Shopping', icon: 'cart', component: ShoppingScreen },
  { name: 'Meals', icon: 'restaurant', component: MealsScreen },
];

export const SHEETS = {
  ItemEditor: ItemEditorScreen,
  MealEditor: MealEditorScreen,
  PasteNote: PasteNoteScreen,
  Recipe: RecipeScreen,
  RecipeEditor: RecipeEditorScreen,
  Recipes: RecipesScreen,
  ShoppingLists: ShoppingListsScreen,
};
