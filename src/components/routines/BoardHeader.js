import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { useIsTablet } from '../../hooks/useTheme';
import { selectIsEditing, setEditing } from '../../redux/slices/routines/routinesSlice';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { formatDay } from '../../utils/format';
import Button from '../common/Button';
import Label from '../common/Label';
import Row from '../common/Row';
import SectionSwitch from './SectionSwitch';

/** From these widths on, at the usual text size, the buttons have room for their labels. */
const LABELLED_FROM = { checklist: 1000, edit: 260 };

const BoardHeader = () => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const today = useSelector(selectToday);
  const isEditing = useSelector(selectIsEditing);
  return (
    <View style={styles.header}>
      <Row>
        <Label
          heading={1}
          size={isTablet ? 'title' : 'large'}
          maxFontSizeMultiplier={1.4}
          style={styles.date}
        >
          {formatDay(today)}
        </Label>
        {isTablet && <SectionSwitch />}
        <Row style={[styles.actions, isTablet && styles.wideActions]}>
          <Button
            icon="list"
            iconOnly={width < LABELLED_FROM.checklist * fontScale}
            label="Use starter checklist"
            onPress={() => navigate('StarterChecklist')}
          />
          <Button
            kind={isEditing ? 'primary' : 'secondary'}
            icon={isEditing ? 'checkmark' : 'pencil'}
            iconOnly={width < LABELLED_FROM.edit * fontScale}
            label={isEditing ? 'Done' : 'Edit'}
            onPress={() => dispatch(setEditing(!isEditing))}
          />
        </Row>
      </Row>
      {!isTablet && <SectionSwitch />}
      {isEditing && (
        <Label size="small" tone="quiet" style={styles.hint}>
          Tap a task to change it. Hold it to drag it.
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingTop: SPACE.m, paddingBottom: SPACE.s },
  date: { flex: 1, minWidth: 0, paddingLeft: SPACE.xs },
  actions: { justifyContent: 'flex-end' },
  wideActions: { flex: 1, flexWrap: 'wrap' },
  hint: { textAlign: 'center' },
});

export default BoardHeader;
