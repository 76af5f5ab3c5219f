import ListRow from './ListRow';
import Tick from './Tick';

const CheckRow = ({ checked, onChange, ...props }) => (
  <ListRow
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    leading={<Tick isChecked={checked} />}
    trailing={null}
    {...props}
  />
);

export default CheckRow;
