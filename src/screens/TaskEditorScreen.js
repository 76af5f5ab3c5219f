import { useSelector } from 'react-redux';
import Button from '../components/common/Button';
import ChoiceField from '../components/common/ChoiceField';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import DaysField from '../components/routines/DaysField';
import PictureField from '../components/routines/PictureField';
import { useTaskEditor } from '../components/routines/useTaskEditor';
import { SECTIONS } from '../config/routines';
import { suggestIcon } from '../domain/routines/tasks';
import { selectColumnOwners } from '../redux/slices/routines/routineSelectors';

const SECTION_OPTIONS = SECTIONS.map(({ id, label, icon }) => ({ value: id, label, icon }));

/** Takes the `taskId` of the task to change, or the `ownerId` for a new one. */
const TaskEditorScreen = ({ route }) => {
  const { taskId } = route.params;
  const owners = useSelector(selectColumnOwners);
  const { form, save, remove } = useTaskEditor(route.params);
  const { values } = form;
  const icon = values.icon ?? suggestIcon(values.title);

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
      <ChoiceField
        label="Column"
        options={owners.map(({ id, name, color }) => ({ value: id, label: name, color }))}
        value={values.ownerId}
        problem={form.problems.ownerId}
        onChange={(ownerId) => form.change({ ownerId })}
      />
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
