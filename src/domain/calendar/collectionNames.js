// The names of calendars and of shopping lists. Two with one name could not be told apart.
import { LIMITS } from '../../config/limits';
import { comparable, lineProblem, tidy } from '../../utils/text';

const findNamed = (collections, title) =>
  collections.find((one) => comparable(one.title) === comparable(title));

export function collectionNameProblem(title, others) {
  const problem = lineProblem('The name', title, LIMITS.title);
  const namesake = problem ? undefined : findNamed(others, title);
  return namesake ? `“${namesake.title}” already exists. Choose another name.` : problem;
}

/** For a name that the app chooses: "Family", or "Family 2" if that is taken. */
export function freeName(title, others) {
  let name = tidy(title);
  for (let number = 2; findNamed(others, name); number += 1) name = `${tidy(title)} ${number}`;
  return name;
}
