import { EVERY_DAY, SCHOOL_DAYS, WEEKEND } from '../../config/routines';
import { isSame } from '../../utils/collections';
import Chip from '../common/Chip';
import Row from '../common/Row';
import WeekdaysField from '../common/WeekdaysField';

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

export default DaysField;
