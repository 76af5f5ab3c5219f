import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../../config/theme';
import {
  inWeeksOf,
  repeatOf,
  REPEATS,
  ruleFor,
  usualLastDay,
} from '../../../domain/calendar/repeatForm';
import { describeRule, ruleHint } from '../../../domain/calendar/repeatText';
import { selectRuleWeekStart } from '../../../redux/slices/calendar/eventSelectors';
import { selectToday } from '../../../redux/slices/clock/clockSlice';
import ChoiceField from '../../common/ChoiceField';
import Field from '../../common/Field';
import Icon from '../../common/Icon';
import { useInputStyles } from '../../common/inputStyles';
import Label from '../../common/Label';
import MomentInput from '../../common/MomentInput';
import Row from '../../common/Row';
import Tap from '../../common/Tap';
import WeekdaysField from '../../common/WeekdaysField';
import CalendarAppButton from './CalendarAppButton';

const HOW_OFTEN = REPEATS.map(({ label }, index) => ({ value: index, label }));

const ENDINGS = [
  { value: false, label: 'No end' },
  { value: true, label: 'Until a date' },
];

/** How often a form's event repeats, on which days, and until when. */
const RepeatChoices = ({ form, onChange }) => {
  const { rule } = form;
  const weekStart = useSelector(selectRuleWeekStart);
  const setPattern = (pattern) => onChange(inWeeksOf(pattern, rule, weekStart));
  const setUntil = (until) => onChange({ ...rule, until });
  return (
    <>
      <ChoiceField
        label="How often"
        options={HOW_OFTEN}
        value={REPEATS.indexOf(repeatOf(rule))}
        onChange={(index) => setPattern(ruleFor(REPEATS[index], form))}
      />
      {rule?.weekdays && (
        <WeekdaysField
          label="On"
          weekdays={rule.weekdays}
          onChange={(weekdays) => setPattern({ ...rule, weekdays })}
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

/** A rule that cannot be changed here. A single event can still be made to repeat elsewhere. */
const FixedRule = ({ event, words }) => (
  <Field label="Repeat">
    <Row wrap spread>
      <Label style={styles.fixed}>{event.isDetached ? 'Part of a series' : words}</Label>
      {event.isWritable && !event.repeats && (
        <CalendarAppButton event={event} label="Repeat in the calendar app" />
      )}
    </Row>
  </Field>
);

/** The event's rule in words. A tap unfolds the choices beneath it. */
const RepeatField = ({ form, event, isLocked, highlighted }) => {
  const inputStyles = useInputStyles();
  const today = useSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);
  const { values, problems } = form;
  const words = describeRule(values, today);

  if (isLocked) return <FixedRule event={event} words={words} />;
  return (
    <>
      <Field label="Repeat" problem={problems.rule} hint={ruleHint(values)}>
        <Tap
          aria-label={`Repeat, ${words}`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={[
            inputStyles.box,
            styles.row,
            highlighted && values.rule && inputStyles.highlighted,
            problems.rule && inputStyles.faulty,
          ]}
        >
          <Icon name="repeat" tone={values.rule ? 'accent' : 'quiet'} />
          <Label style={styles.words}>{words}</Label>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" />
        </Tap>
      </Field>
      {isOpen && <RepeatChoices form={values} onChange={(rule) => form.choose({ rule })} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.xs },
  words: { flex: 1 },
  ending: { alignItems: 'flex-end' },
  endings: { flexShrink: 1 },
  fixed: { flexShrink: 1 },
});

export default RepeatField;
