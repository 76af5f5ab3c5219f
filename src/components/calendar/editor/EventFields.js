// The editor's fields, in groups that are not drawn again while a save closes the sheet.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../../config/theme';
import { namesOf, peopleOf } from '../../../domain/family/members';
import { selectTargetCalendars } from '../../../redux/slices/calendar/calendarLinks';
import { selectCalendarName } from '../../../redux/slices/calendar/eventEditing';
import { selectMembers } from '../../../redux/slices/family/family';
import { collectionOptions } from '../../../utils/collectionOptions';
import { isSame, toggled } from '../../../utils/collections';
import { listed } from '../../../utils/text';
import Chip from '../../common/Chip';
import ChoiceField from '../../common/ChoiceField';
import Field from '../../common/Field';
import Label from '../../common/Label';
import MomentInput from '../../common/MomentInput';
import Notice from '../../common/Notice';
import Row from '../../common/Row';
import SwitchRow from '../../common/SwitchRow';
import TextField from '../../common/TextField';
import CalendarAppButton from './CalendarAppButton';
import RepeatField from './RepeatField';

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

export const TimeFields = memo(function TimeFields({ event, form }) {
  const { values, problems, rights, choose } = form;
  const state = { highlighted: form.isDraft, disabled: !rights.times };
  const switchesElsewhere = rights.times && !rights.allDay;
  return (
    <>
      <Row wrap style={styles.moments}>
        <Moment
          {...state}
          name="Start"
          day={values.startDay}
          minutes={values.allDay ? null : values.startMinutes}
          onDay={(startDay) => choose({ startDay })}
          onMinutes={(startMinutes) => choose({ startMinutes })}
        />
        <Moment
          {...state}
          name="End"
          day={values.endDay}
          minutes={values.allDay ? null : values.endMinutes}
          problem={problems.end}
          onDay={(endDay) => choose({ endDay })}
          onMinutes={(endMinutes) => choose({ endMinutes })}
        />
      </Row>
      <SwitchRow
        label="All day"
        detail={switchesElsewhere && 'For a series, switch this in the calendar app.'}
        value={values.allDay}
        disabled={!rights.allDay}
        onChange={(allDay) => choose({ allDay })}
      />
      {switchesElsewhere && <CalendarAppButton event={event} label="Open in the calendar app" />}
    </>
  );
}, isSame);

export const RepeatRow = memo(function RepeatRow({ event, form }) {
  return (
    <RepeatField
      form={form}
      event={event}
      isLocked={!form.rights.rule}
      highlighted={form.isDraft}
    />
  );
}, isSame);

/** Who an event is for. `lockedIds` are members whom its calendar makes part of it. */
const MembersField = ({ memberIds, lockedIds, onChange }) => {
  const members = useSelector(selectMembers);

  function hint() {
    if (lockedIds.length > 0) {
      return `Locked for ${namesOf(peopleOf(lockedIds, members))}, because the event is in their calendar.`;
    }
    return memberIds.length === 0 ? 'With nobody chosen, it shows under Everyone.' : undefined;
  }

  return (
    <Field label="Members" hint={hint()}>
      <Row wrap>
        {members.map(({ id, name, color }) => {
          const isLocked = lockedIds.includes(id);
          return (
            <Chip
              key={id}
              label={name}
              color={color}
              icon={isLocked ? 'lock-closed' : undefined}
              selected={isLocked || memberIds.includes(id)}
              disabled={isLocked}
              onPress={() => onChange(toggled(memberIds, id))}
            />
          );
        })}
      </Row>
    </Field>
  );
};

/** The calendar that takes the event. With copies there are several `calendarIds`. */
const CalendarField = ({ calendarIds, isLocked, onChange }) => {
  const { navigate } = useNavigation();
  const names = useSelector((state) =>
    listed(calendarIds.map((id) => selectCalendarName(state, id))),
  );
  const targets = useSelector(selectTargetCalendars);

  const isOnlyOne = targets.length === 1 && targets[0].id === calendarIds[0];
  if (isLocked || isOnlyOne) {
    return (
      <Field label={calendarIds.length > 1 ? 'Calendars' : 'Calendar'}>
        <Label>{names}</Label>
      </Field>
    );
  }
  if (targets.length === 0) {
    return (
      <Notice
        message="None of the shown calendars can take a new event."
        action={{ label: 'Choose calendars', onPress: () => navigate('Calendars') }}
      />
    );
  }
  return (
    <ChoiceField
      label="Calendar"
      options={collectionOptions(targets)}
      value={calendarIds[0]}
      onChange={onChange}
    />
  );
};

export const DetailFields = memo(function DetailFields({ event, form }) {
  const { values, problems, rights, choose } = form;
  const showsWords = !event?.isPrivate;
  return (
    <>
      <MembersField
        memberIds={values.memberIds}
        lockedIds={form.lockedIds}
        onChange={(memberIds) => choose({ memberIds })}
      />
      {showsWords && (
        <TextField
          label="Location"
          value={values.location}
          problem={problems.location}
          readOnly={!rights.text}
          onChangeText={(location) => choose({ location })}
        />
      )}
      <CalendarField
        calendarIds={form.calendarIds}
        isLocked={!rights.calendar}
        onChange={(calendarId) => choose({ calendarId })}
      />
      {showsWords && (
        <TextField
          multiline
          label="Notes"
          value={values.notes}
          problem={problems.notes}
          readOnly={!rights.text}
          onChangeText={(notes) => choose({ notes })}
        />
      )}
    </>
  );
}, isSame);

const styles = StyleSheet.create({
  moments: { alignItems: 'flex-start', gap: SPACE.l },
  moment: { flexGrow: 1, flexShrink: 1, flexBasis: 292 },
});
