import { StyleSheet } from 'react-native';
import Avatar from '../common/Avatar';
import Label from '../common/Label';

export const MOST_FACES = 3;

/** People's avatars, for a row to lay out. The last place counts those who do not fit. */
const Faces = ({ people, size }) => {
  const shown = people.length > MOST_FACES ? people.slice(0, MOST_FACES - 1) : people;
  return (
    <>
      {shown.map((person) => (
        <Avatar key={person.id} person={person} size={size} style={styles.face} />
      ))}
      {shown !== people && (
        <Label bold size="caption" allowFontScaling={false} style={styles.face}>
          {`+${people.length - shown.length}`}
        </Label>
      )}
    </>
  );
};

const styles = StyleSheet.create({ face: { marginLeft: 2 } });

export default Faces;
