import { useDispatch, useSelector } from 'react-redux';
import { changeFamily, selectFamily } from '../../redux/slices/family/family';
import { selectHubRefusals } from '../../redux/slices/hub/hubSlice';
import { selectSettings, settingsChanged } from '../../redux/slices/settings/settings';
import { fromClockText, toClockText } from '../../utils/days';
import Card from '../common/Card';
import ChoiceField from '../common/ChoiceField';
import Field from '../common/Field';
import Label from '../common/Label';
import MomentInput from '../common/MomentInput';
import Notice from '../common/Notice';
import Row from '../common/Row';
import SwitchRow from '../common/SwitchRow';

const DIM_DELAYS = [30, 60, 120, 300, 600].map((value) => ({
  value,
  label: value < 60 ? `${value} s` : `${value / 60} min`,
}));

const HubSettings = () => {
  const dispatch = useDispatch();
  const family = useSelector(selectFamily);
  const { hubMode } = useSelector(selectSettings);
  const refusals = useSelector(selectHubRefusals);
  if (!family) return null;

  const timeInput = (name, label) => (
    <MomentInput
      mode="time"
      label={label}
      value={fromClockText(family[name])}
      onChange={(minutes) => dispatch(changeFamily({ [name]: toClockText(minutes) }))}
    />
  );

  return (
    <Card title="Wall hub">
      <SwitchRow
        label="Wall hub mode"
        detail="Keeps this screen on, dims it when idle and shows a clock at night"
        value={hubMode}
        onChange={(value) => dispatch(settingsChanged({ hubMode: value }))}
      />
      {refusals.wakeLock && (
        <Notice
          message={`The screen cannot be kept on. Turn off the device’s auto-lock instead. (${refusals.wakeLock})`}
        />
      )}
      {refusals.backlight && (
        <Notice message={`The brightness could not be set. (${refusals.backlight})`} />
      )}
      <Field label="Waking hours" hint="They may cross midnight. Equal times mean always awake.">
        <Row wrap>
          {timeInput('wakeStart', 'Awake from')}
          <Label>to</Label>
          {timeInput('wakeEnd', 'Awake until')}
        </Row>
      </Field>
      <ChoiceField
        label="Dim after"
        options={DIM_DELAYS}
        value={family.dimAfterSec}
        onChange={(dimAfterSec) => dispatch(changeFamily({ dimAfterSec }))}
      />
    </Card>
  );
};

export default HubSettings;
