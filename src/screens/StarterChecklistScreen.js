import CheckRow from '../components/common/CheckRow';
import ChoiceField from '../components/common/ChoiceField';
import Field from '../components/common/Field';
import Sheet from '../components/common/Sheet';
import ColumnsField from '../components/routines/ColumnsField';
import TaskPicture from '../components/routines/TaskPicture';
import { useChecklistForm } from '../components/routines/useChecklistForm';
import { SECTIONS, STARTER_CHECKLISTS } from '../config/routines';
import { SHARED, suggestIcon } from '../domain/routines/tasks';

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
      <ColumnsField
        {...{ owners, ownerIds }}
        problem={form.problems.owners}
        onChange={setOwnerIds}
      />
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
