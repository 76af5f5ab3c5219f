import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../../config/theme';
import { describeRule, ruleHint } from '../../../domain/calendar/repeatText';
import { selectToday } from '../../../redux/slices/clock/clockSlice';
import Field from '../../common/Field';
import Icon from '../../common/Icon';
import { useInputStyles } from '../../common/inputStyles';
import Label from '../../common/Label';
import Row from '../../common/Row';
import Tap from '../../common/Tap';
import CalendarAppButton from './CalendarAppButton';
import RepeatChoices from './RepeatChoices';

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
  fixed: { flexShrink: 1 },
});

export default RepeatField;
