import {
  SAMPLE_FAVORITES,
  SAMPLE_LISTS,
  SAMPLE_RECIPES,
  sampleMeals,
} from '../../../domain/sample/kitchen';
import { records } from '../../records';
import { addItems } from '../shopping/shoppingItems';
import { createList } from '../shopping/shoppingLists';
import { listChosen } from '../shopping/shoppingSlice';
import { selectThisWeek } from '../week/weekSlice';

export const addSampleKitchen = () => async (dispatch, getState) => {
  for (const [title, items] of Object.entries(SAMPLE_LISTS)) {
    const { error } = await dispatch(addItems(await dispatch(createList(title)), items));
    if (error) throw error;
  }
  dispatch(listChosen(null));
  dispatch(records.favorites.saved(SAMPLE_FAVORITES));
  dispatch(records.recipes.saved(SAMPLE_RECIPES));
  dispatch(records.mealPlan.saved(sampleMeals(selectThisWeek(getState()))));
};
