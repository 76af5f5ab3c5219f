import { StyleSheet } from 'react-native';
import { repeatOf, REPEATS, ruleFor, usualLastDay } from '../../../domain/calendar/repeatForm';
import ChoiceField from '../../common/ChoiceField';
import MomentInput from '../../common/MomentInput';
import Row from '../../common/Row';
import WeekdaysField from '../../common/WeekdaysField';

const HOW_OFTEN = REPEATS.map(({ label }, index) => ({ value: index, label }));

const ENDINGS = [
  { value: false, label: 'No end' },
  { value: true, label: 'Until a date' },
];

/** How often a form's event repeats, on which days, and until when. */
const RepeatChoices = ({ form, onChange }) => {
  const { rule } = form;
  const setUntil = (until) => onChange({ ...rule, until });
  return (
    <>
      <ChoiceField
        label="How often"
        options={HOW_OFTEN}
        value={REPEATS.indexOf(repeatOf(rule))}
        onChange={(index) => onChange(ruleFor(REPEATS[index], form))}
      />
      {rule?.weekdays && (
        <WeekdaysField
          label="On"
          weekdays={rule.weekdays}
          onChange={(weekdays) => onChange({ ...rule, weekdays })}
        />
      )}
      {rule && (
        <Row wrap style={styles.ending}>
          <ChoiceField
            label="How long"
            options={ENDINGS}
            value={rule.until !== null}
            onChange={(ends) => setUntil(ends ? (rule.until ?? usualLastDay(form)) : null)}
            style={styles.endings}
          />
          {rule.until && (
            <MomentInput mode="date" label="Repeat until" value={rule.until} onChange={setUntil} />
          )}
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  ending: { alignItems: 'flex-end' },
  endings: { flexShrink: 1 },
});

export default RepeatChoices;
