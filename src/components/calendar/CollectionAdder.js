import { collectionNameProblem } from '../../domain/calendar/collectionNames';
import NameAdder from '../common/NameAdder';

/** Takes the name of a new calendar or list, unless one of the `others` has it. */
const CollectionAdder = ({ others, onCreate, ...field }) => {
  function create(title) {
    const problem = collectionNameProblem(title, others);
    if (problem) throw new Error(problem);
    return onCreate(title);
  }

  return <NameAdder buttonLabel="Create" onAdd={create} {...field} />;
};

export default CollectionAdder;
