import { SCHOOL_DAYS, SCHOOL_NIGHTS } from '../../config/routines';
import { SORT_GAP } from '../family/members';
import { SHARED, suggestIcon } from '../routines/tasks';
import { SAMPLE_FAMILY, SAMPLE_MEMBERS } from './family';

const [ZOE, LEO] = SAMPLE_MEMBERS.filter((member) => member.isChild).map((member) => member.id);

/** Owner, section, how many are done, and titles. */
const COLUMNS = [
  [ZOE, 'morning', 2, ['Wash face', 'Get dressed', 'Eat breakfast', 'Brush teeth', 'Pack bag']],
  [LEO, 'morning', 1, ['Get dressed', 'Eat breakfast', 'Brush teeth', 'Shoes on']],
  [SHARED.id, 'morning', 2, ['Feed the cat', 'Water plants']],
  [ZOE, 'evening', 2, ['Do homework', 'Piano practice', 'Shower', 'Brush teeth', 'Read in bed']],
  [LEO, 'evening', 1, ['Tidy toys', 'Bath time', 'Pyjamas on', 'Brush teeth', 'Story time']],
  [SHARED.id, 'evening', 0, ['Set the table', 'Take the bins out']],
];

const DAYS = { 'Pack bag': SCHOOL_DAYS, 'Shoes on': SCHOOL_DAYS, 'Do homework': SCHOOL_NIGHTS };

/** The sample family's tasks, each as `{ task, isDone }`. */
export const sampleRoutines = () =>
  COLUMNS.flatMap(([ownerId, section, doneCount, titles]) =>
    titles.map((title, index) => ({
      isDone: index < doneCount,
      task: {
        id: `${ownerId}-${section}-${index}`,
        familyId: SAMPLE_FAMILY.id,
        ownerId,
        section,
        title,
        icon: suggestIcon(title),
        ...(DAYS[title] && { weekdays: DAYS[title].weekdays }),
        sortIndex: (index + 1) * SORT_GAP,
      },
    })),
  );
