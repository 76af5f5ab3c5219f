import { useDispatch, useSelector } from 'react-redux';
import { useSubmit } from '../../hooks/useSubmit';
import { requestAccess, selectWasRefused } from '../../redux/slices/access/accessSlice';
import Button from '../common/Button';
import Label from '../common/Label';
import Notice from '../common/Notice';
import PermissionCard from '../common/PermissionCard';

const TEXTS = {
  event: {
    reason: 'The week is drawn from the calendars on this device. You choose which ones are shown.',
    button: 'Allow calendar access',
  },
  reminder: {
    reason: 'Shopping lists are Reminders lists, so the ones that you already share keep working.',
    button: 'Allow reminders access',
  },
};

/** Asks for the permission of one `kind` of store. A refusal is explained and does not block. */
const AccessStep = ({ kind, onDone }) => {
  const dispatch = useDispatch();
  const isDenied = useSelector((state) => selectWasRefused(state, kind));
  const { submit, error } = useSubmit();

  const request = () =>
    submit(async () => {
      if (await dispatch(requestAccess(kind))) onDone();
    });

  return (
    <>
      {isDenied ? (
        <PermissionCard kind={kind} offersToAsk={false} />
      ) : (
        <Label tone="quiet">{TEXTS[kind].reason}</Label>
      )}
      {error && <Notice message={error.message} />}
      <Button kind="primary" label={TEXTS[kind].button} onPress={request} />
      {(isDenied || error) && <Button label="Continue without it" onPress={() => onDone()} />}
    </>
  );
};

export default AccessStep;
