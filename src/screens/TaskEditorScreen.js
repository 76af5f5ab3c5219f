import Button from '../components/common/Button';
import Chip from '../components/common/Chip';
import ChoiceField from '../components/common/ChoiceField';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import SwatchField from '../components/common/SwatchField';
import TextField from '../components/common/TextField';
import WeekdaysField from '../components/common/WeekdaysField';
import ColumnsField from '../components/routines/ColumnsField';
import TaskPicture from '../components/routines/TaskPicture';
import { useTaskEditor } from '../components/routines/useTaskEditor';
import { EVERY_DAY, SCHOOL_DAYS, SECTIONS, TASK_ICONS, WEEKEND } from '../config/routines';
import { EVERYONE_COLOR } from '../config/theme';
import { isSame } from '../utils/collections';

const SECTION_OPTIONS = SECTIONS.map(({ id, label, icon }) => ({ value: id, label, icon }));
const PICTURES = Object.entries(TASK_ICONS).map(([name, value]) => ({ name, value }));

/** A task's days. Under "Every day" no single day is marked, so a tap on one picks it alone. */
const DaysField = ({ weekdays, problem, onChange }) => (
  <WeekdaysField
    label="Days"
    weekdays={isSame(weekdays, EVERY_DAY.weekdays) ? [] : weekdays}
    {...{ problem, onChange }}
  >
    <Row wrap role="radiogroup" aria-label="Usual days">
      {[EVERY_DAY, SCHOOL_DAYS, WEEKEND].map((set) => (
        <Chip
          key={set.label}
          role="radio"
          label={set.label}
          selected={isSame(set.weekdays, weekdays)}
          onPress={() => onChange(set.weekdays)}
        />
      ))}
    </Row>
  </WeekdaysField>
);

const drawPicture = (icon) => <TaskPicture icon={icon} color={EVERYONE_COLOR} />;

const PictureField = ({ value, onChange }) => {
  // A task from another device can have a picture that is not on offer here.
  const isOffered = PICTURES.some((picture) => picture.value === value);
  const options = isOffered ? PICTURES : [{ name: 'Current picture', value }, ...PICTURES];
  return (
    <SwatchField label="Picture" renderOption={drawPicture} {...{ options, value, onChange }} />
  );
};

/** Takes the `taskId` of the task to change, or the `ownerId` for a new one. */
const TaskEditorScreen = ({ route }) => {
  const { taskId } = route.params;
  const { form, owners, icon, save, remove } = useTaskEditor(route.params);
  const { values } = form;

  return (
    <Sheet
      title={taskId ? 'Edit task' : 'New task'}
      action={{ label: 'Save', onPress: save }}
      error={form.error}
    >
      <TextField
        label="Title"
        value={values.title}
        problem={form.problems.title}
        autoFocus={!taskId}
        returnKeyType="done"
        onChangeText={(title) => form.change({ title })}
        onSubmitEditing={save}
      />
      {taskId ? (
        <ChoiceField
          label="Column"
          options={owners.map(({ id, name, color }) => ({ value: id, label: name, color }))}
          value={values.ownerId}
          problem={form.problems.columns}
          onChange={(ownerId) => form.change({ ownerId })}
        />
      ) : (
        <ColumnsField
          owners={owners}
          ownerIds={values.ownerIds}
          problem={form.problems.columns}
          onChange={(ownerIds) => form.change({ ownerIds })}
        />
      )}
      <ChoiceField
        label="Time of day"
        options={SECTION_OPTIONS}
        value={values.section}
        onChange={(section) => form.change({ section })}
      />
      <DaysField
        weekdays={values.weekdays}
        problem={form.problems.weekdays}
        onChange={(weekdays) => form.change({ weekdays })}
      />
      <PictureField value={icon} onChange={(picked) => form.change({ icon: picked })} />
      {remove && (
        <Button kind="warning" icon="trash-outline" label="Delete task" onPress={remove} />
      )}
    </Sheet>
  );
};

export default TaskEditorScreen;
