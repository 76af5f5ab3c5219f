import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme';
import { isAllDone, progressText } from '../../domain/routines/completions';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';

/** "2 of 4", or a star and "All done!". */
const ProgressCount = ({ done, total, color, size, ...text }) => (
  <Row style={styles.count}>
    {isAllDone(done, total) && <Icon name="star" size={size === 'small' ? 14 : 18} color={color} />}
    <Label bold size={size} style={[styles.text, { color }]} {...text}>
      {progressText(done, total)}
    </Label>
  </Row>
);

const styles = StyleSheet.create({ count: { gap: SPACE.xs }, text: { flexShrink: 1 } });

export default ProgressCount;
