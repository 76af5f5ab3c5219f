import Icon from './Icon';
import ListRow from './ListRow';

const CheckRow = ({ checked, onChange, ...props }) => (
  <ListRow
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    leading={
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        tone={checked ? 'accent' : 'outline'}
      />
    }
    trailing={null}
    {...props}
  />
);

export default CheckRow;
