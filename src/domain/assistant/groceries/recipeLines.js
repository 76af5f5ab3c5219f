import { anyOf } from '../../../utils/patterns';
import { categoryOf } from './categoryOf';

const INGREDIENTS = /^[#\s]*(?:ingredients|(?:what )?you(?:['’]ll| will)? need)(?:\W*$|:| \()/i;
const FACT = /^(?:serves|servings|makes|yields?|(?:prep|cook|total)(?: time)?):? (?:about )?\d/i;
const STEPS = /^[#\s]*(?:method|instructions|directions|steps)(?:\W*$|:)/i;
const SPOONFUL = /[\d¼-¾] ?(?:tsp|tbsp|teaspoon|tablespoon|cup|clove)s?\b/i;
const WEIGHED = /^[\d./]+ ?(?:k?g|ml|oz|lbs?)\b|^\d[^,]*, (?:[a-z]+ly )?[a-z]+ed\b/i;
export const STARTS_WITH_AMOUNT = /^[\d¼-¾⅐-⅞]/;
const BAKING = /flour|sugar|oats/i;
const TITLE_CASE = /^[A-Z]\S* .*\b[A-Z]/;
const DISH_WORD = anyOf(`^dressing ^sauce ^icing ^frosting salad soup stew casserole curry chill?i
  lasagn[ae] bolognese carbonara risotto \\w+_pasta (?:tray)?bake crumble stir[-_]fry fajitas tacos
  recipe`);
const DISH = new RegExp(`\\b${DISH_WORD}(?:$| \\()`, 'i');

const isAboutRecipe = ({ text }) => INGREDIENTS.test(text) || FACT.test(text);

export function isRecipe(lines) {
  const weighed = lines.filter(({ text }) => WEIGHED.test(text));
  return (
    weighed.length > Math.max(2, lines.length / 2) ||
    lines.some((line) => isAboutRecipe(line) || SPOONFUL.test(line.text))
  );
}

/** Whether a line names the recipe, or a part of it such as "Dressing". */
function isName({ text, hasBullet, isAfterGap }, index, lines) {
  const next = lines[index + 1];
  if (!next || hasBullet || STARTS_WITH_AMOUNT.test(text)) return false;
  if (index === 0 && lines.slice(1, 3).some(isAboutRecipe)) return true;
  if (!STARTS_WITH_AMOUNT.test(next.text) || text.includes(',')) return false;
  // "Olive oil" is an ingredient, though it has no amount.
  const category = categoryOf(text);
  const isBaked = category === 'bakery' && lines.some((line) => BAKING.test(line.text));
  const isDish = DISH.test(text) || isBaked || category === 'other';
  return (index === 0 || isAfterGap) && (isDish || next.isAfterGap || TITLE_CASE.test(text));
}

/**
 * A recipe's lines without its names, its facts such as "Serves 4", and its steps. A line that
 * `isIngredient` holds one item, whatever its commas.
 */
export function ingredientLines(lines) {
  const steps = lines.findIndex(({ text }) => STEPS.test(text));
  return lines
    .slice(0, steps < 0 ? undefined : steps)
    .filter((line, index) => !isName(line, index, lines))
    .filter((line) => !isAboutRecipe(line) || /: .*,/.test(line.text))
    .map((line) => ({
      ...line,
      isIngredient: lines.length > 1 && STARTS_WITH_AMOUNT.test(line.text),
    }));
}
