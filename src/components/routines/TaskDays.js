import { describeDays } from '../../domain/routines/weekdays';
import Label from '../common/Label';

/** A task's days, which stand out unless it is daily. */
const TaskDays = ({ task, ...props }) => {
  const isDaily = !task.weekdays;
  return (
    <Label size="caption" bold={!isDaily} tone={isDaily ? 'quiet' : 'accent'} {...props}>
      {describeDays(task)}
    </Label>
  );
};

export default TaskDays;
