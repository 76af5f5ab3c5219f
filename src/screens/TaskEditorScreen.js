import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import Button from '../components/common/Button';
import ChoiceField from '../components/common/ChoiceField';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import PictureField from '../components/routines/PictureField';
import { SECTIONS } from '../config/routines';
import { suggestIcon, taskTitleProblem } from '../domain/routines/tasks';
import { useAttempt, useToast } from '../hooks/useFeedback';
import { useForm } from '../hooks/useForm';
import { selectShownSection } from '../redux/slices/routines/routinesSlice';
import {
  addTask,
  changeTask,
  selectOwnerId,
  selectColumnOwners,
  selectTask,
  taskRestored,
  tasksDeleted,
} from '../redux/slices/routines/routineTasks';

const SECTION_OPTIONS = SECTIONS.map(({ id, label, icon }) => ({ value: id, label, icon }));

function startingValues(state, { taskId, ownerId }) {
  const task = selectTask(state, taskId);
  return task
    ? { ...task, ownerId: selectOwnerId(state, task) }
    : { title: '', icon: null, ownerId, section: selectShownSection(state) };
}

/** Takes the `taskId` of the task to change, or the `ownerId` for a new one. */
const TaskEditorScreen = ({ route }) => {
  const { taskId } = route.params;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const store = useStore();
  const owners = useSelector(selectColumnOwners);
  const task = useSelector((state) => selectTask(state, taskId));
  const [initial] = useState(() => startingValues(store.getState(), route.params));
  const form = useForm(initial, ({ title }) => ({ title: taskTitleProblem(title) }));
  const { values } = form;
  const icon = values.icon ?? suggestIcon(values.title);

  const save = () =>
    form.saveWith(() =>
      dispatch(taskId ? changeTask(taskId, form.changes) : addTask({ ...values, icon })),
    );

  const remove = () =>
    form.finishWith(() => {
      dispatch(tasksDeleted(taskId));
      toast(`Deleted “${task.title}”`, {
        label: 'Undo',
        onPress: () => attempt(taskRestored(task)),
      });
    });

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
        onChange={(ownerId) => form.change({ ownerId })}
      />
      <ChoiceField
        label="Time of day"
        options={SECTION_OPTIONS}
        value={values.section}
        onChange={(section) => form.change({ section })}
      />
      <PictureField value={icon} onChange={(picked) => form.change({ icon: picked })} />
      {task && <Button kind="warning" icon="trash-outline" label="Delete task" onPress={remove} />}
    </Sheet>
  );
};

export default TaskEditorScreen;
