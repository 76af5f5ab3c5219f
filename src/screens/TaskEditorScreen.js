import { StyleSheet } from 'react-native';
import Button from '../components/common/Button';
import Chip from '../components/common/Chip';
import ChoiceField from '../components/common/ChoiceField';
import Field from '../components/common/Field';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import Tap from '../components/common/Tap';
import TextField from '../components/common/TextField';
import WeekdaysField from '../components/common/WeekdaysField';
import TaskPicture from '../components/routines/TaskPicture';
import { useTaskEditor } from '../components/routines/useTaskEditor';
import { EVERY_DAY, SCHOOL_DAYS, SECTIONS, TASK_ICONS, WEEKEND } from '../config/routines';
import { EVERYONE_COLOR, RADIUS } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { isSame } from '../utils/collections';

const SECTION_OPTIONS = SECTIONS.map(({ id, label, icon }) => ({ value: id, label, icon }));
const PICTURES = Object.entries(TASK_ICONS);

/** A task's days: one of the usual sets, or any of the seven. */
const DaysField = ({ weekdays, problem, onChange }) => (
  <WeekdaysField label="Days" {...{ weekdays, problem, onChange }}>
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

const PictureField = ({ value, onChange }) => {
  const styles = useStyles();
  // A task from another device can have a picture that is not on offer here.
  const isOffered = PICTURES.some(([, icon]) => icon === value);
  return (
    <Field label="Picture">
      <Row wrap role="radiogroup" aria-label="Picture" style={styles.grid}>
        {(isOffered ? PICTURES : [['Current picture', value], ...PICTURES]).map(([name, icon]) => (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.ring, icon === value && styles.chosen]}
          >
            <TaskPicture icon={icon} color={EVERYONE_COLOR} />
          </Tap>
        ))}
      </Row>
    </Field>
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

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    grid: { gap: 1 },
    ring: { borderWidth: 3, borderColor: 'transparent', borderRadius: RADIUS.round },
    chosen: { borderColor: colors.accent },
  }),
);

export default TaskEditorScreen;
