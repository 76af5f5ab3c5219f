import CheckRow from '../components/common/CheckRow';
import Chip from '../components/common/Chip';
import ChoiceField from '../components/common/ChoiceField';
import Field from '../components/common/Field';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import TaskPicture from '../components/routines/TaskPicture';
import { useChecklistForm } from '../components/routines/useChecklistForm';
import { SECTIONS, STARTER_CHECKLISTS } from '../config/routines';
import { SHARED, suggestIcon } from '../domain/routines/tasks';
import { toggled } from '../utils/collections';

const CHECKLIST_OPTIONS = STARTER_CHECKLISTS.map((checklist) => ({
  value: checklist.name,
  label: checklist.name,
  icon: SECTIONS.find(({ id }) => id === checklist.section).icon,
}));

const StarterChecklistScreen = () => {
  const { form, owners, ownerIds, setOwnerIds, checklist, chooseChecklist, rows, add } =
    useChecklistForm();
  return (
    <Sheet title="Starter checklist" action={{ label: 'Add', onPress: add }} error={form.error}>
      <ChoiceField
        label="Checklist"
        options={CHECKLIST_OPTIONS}
        value={checklist.name}
        onChange={chooseChecklist}
      />
      <Field label="Columns" problem={form.problems.owners}>
        <Row wrap role="group" aria-label="Columns">
          {owners.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              color={color}
              selected={ownerIds.includes(id)}
              onPress={() => setOwnerIds(toggled(ownerIds, id))}
            />
          ))}
        </Row>
      </Field>
      <Field label={`Tasks for the ${checklist.section}`} problem={form.problems.tasks}>
        {rows.map(({ title, detail, isChosen, toggle }) => (
          <CheckRow
            key={title}
            label={title}
            detail={detail}
            trailing={<TaskPicture icon={suggestIcon(title)} color={SHARED.color} />}
            checked={isChosen}
            onChange={toggle}
          />
        ))}
      </Field>
    </Sheet>
  );
};

export default StarterChecklistScreen;
