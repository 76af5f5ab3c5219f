import { StyleSheet } from 'react-native';
import { TASK_ICONS } from '../../config/routines';
import { EVERYONE_COLOR, RADIUS } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import Field from '../common/Field';
import Row from '../common/Row';
import Tap from '../common/Tap';
import TaskPicture from './TaskPicture';

const PICTURES = Object.entries(TASK_ICONS);

const PictureField = ({ value, onChange }) => {
  const styles = useStyles();
  // A task from another device can have a picture that is not on offer here.
  const isOffered = PICTURES.some(([, icon]) => icon === value);
  return (
    <Field label="Picture">
      <Row wrap role="radiogroup" aria-label="Picture" style={styles.grid}>
        {(isOffered ? PICTURES : [['Current picture', value], ...PICTURES]).map(([name, icon]) => (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.ring, icon === value && styles.chosen]}
          >
            <TaskPicture icon={icon} color={EVERYONE_COLOR} />
          </Tap>
        ))}
      </Row>
    </Field>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    grid: { gap: 1 },
    ring: { borderWidth: 3, borderColor: 'transparent', borderRadius: RADIUS.round },
    chosen: { borderColor: colors.accent },
  }),
);

export default PictureField;
