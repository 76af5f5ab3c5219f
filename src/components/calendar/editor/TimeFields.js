import { StyleSheet } from 'react-native';
import { SPACE } from '../../../config/theme';
import Field from '../../common/Field';
import MomentInput from '../../common/MomentInput';
import Row from '../../common/Row';
import SwitchRow from '../../common/SwitchRow';

/** One end of an event. Without `minutes` it has no time. */
const Moment = ({ name, day, minutes, problem, onDay, onMinutes, ...state }) => {
  const input = { ...state, faulty: Boolean(problem) };
  return (
    <Field label={name} problem={problem} style={styles.moment}>
      <Row wrap>
        <MomentInput {...input} mode="date" label={`${name} date`} value={day} onChange={onDay} />
        {minutes !== null && (
          <MomentInput
            {...input}
            mode="time"
            label={`${name} time`}
            value={minutes}
            onChange={onMinutes}
          />
        )}
      </Row>
    </Field>
  );
};

const TimeFields = ({ form, problem, onChange, ...state }) => (
  <>
    <Row wrap style={styles.moments}>
      <Moment
        {...state}
        name="Start"
        day={form.startDay}
        minutes={form.allDay ? null : form.startMinutes}
        onDay={(startDay) => onChange({ startDay })}
        onMinutes={(startMinutes) => onChange({ startMinutes })}
      />
      <Moment
        {...state}
        name="End"
        day={form.endDay}
        minutes={form.allDay ? null : form.endMinutes}
        problem={problem}
        onDay={(endDay) => onChange({ endDay })}
        onMinutes={(endMinutes) => onChange({ endMinutes })}
      />
    </Row>
    <SwitchRow
      label="All day"
      value={form.allDay}
      disabled={state.disabled}
      onChange={(allDay) => onChange({ allDay })}
    />
  </>
);

const styles = StyleSheet.create({
  moments: { alignItems: 'flex-start', gap: SPACE.l },
  moment: { flexGrow: 1, flexShrink: 1, flexBasis: 292 },
});

export default TimeFields;
