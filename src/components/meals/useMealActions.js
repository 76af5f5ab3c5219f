import { useDispatch, useStore } from 'react-redux';
import { useToast } from '../../hooks/useFeedback';
import { updateMealCalendar } from '../../redux/slices/meals/mealCalendar';
import { selectMeal } from '../../redux/slices/meals/mealSelectors';
import { clearMeal, planMeal } from '../../redux/slices/meals/mealsSlice';

/** Plans or clears a slot at once. The calendar follows, and a failure there is told. */
export function useMealActions(date, slot) {
  const dispatch = useDispatch();
  const store = useStore();
  const toast = useToast();
  const currentMeal = () => selectMeal(store.getState(), date, slot);

  function apply(change, undo) {
    dispatch(change);
    dispatch(updateMealCalendar()).then((message) => message && toast(message, undo));
  }

  const plan = ({ text, recipeId }) => apply(planMeal({ date, slot, text, recipeId }));

  function bringBack({ title, recipeId }) {
    const newer = currentMeal();
    if (newer) toast(`“${title}” was not brought back: “${newer.title}” is planned there now.`);
    else plan({ text: title, recipeId });
  }

  function clear() {
    const meal = currentMeal();
    const undo = { label: 'Undo', onPress: () => bringBack(meal) };
    toast(`Cleared “${meal.title}”`, undo);
    apply(clearMeal(date, slot), undo);
  }

  return { plan, clear };
}
