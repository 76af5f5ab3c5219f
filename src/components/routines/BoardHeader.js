import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SECTIONS } from '../../config/routines';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { themedStyles, useIsTablet } from '../../hooks/useTheme';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import {
  selectIsEditing,
  selectShownSection,
  setEditing,
  showSection,
} from '../../redux/slices/routines/routinesSlice';
import { formatDay } from '../../utils/format';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';
import Tap from '../common/Tap';

/** From these widths on, at the usual text size, the buttons have room for their labels. */
const LABELLED_FROM = { checklist: 1000, edit: 260 };

const SectionSwitch = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const shown = useSelector(selectShownSection);
  return (
    <View role="radiogroup" aria-label="Routine" style={styles.track}>
      {SECTIONS.map(({ id, label, icon }) => {
        const isShown = id === shown;
        const tone = isShown ? 'onFill' : 'text';
        return (
          <Tap
            key={id}
            role="radio"
            aria-label={label}
            aria-checked={isShown}
            onPress={() => dispatch(showSection(id))}
            style={[styles.option, isShown && styles.shown]}
          >
            <Icon name={isShown ? icon : `${icon}-outline`} size={22} tone={tone} />
            <Label bold tone={tone}>
              {label}
            </Label>
          </Tap>
        );
      })}
    </View>
  );
};

const BoardHeader = () => {
  const styles = useStyles();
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

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    header: {
      gap: SPACE.s,
      paddingHorizontal: SPACE.m,
      paddingTop: SPACE.m,
      paddingBottom: SPACE.s,
    },
    date: { flex: 1, minWidth: 0, paddingLeft: SPACE.xs },
    actions: { justifyContent: 'flex-end' },
    wideActions: { flex: 1, flexWrap: 'wrap' },
    hint: { textAlign: 'center' },
    track: {
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: TOUCH_SIZE / 2 + 3,
      backgroundColor: colors.raised,
      boxShadow: shadow,
    },
    option: {
      minHeight: TOUCH_SIZE,
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.s,
      paddingHorizontal: SPACE.l,
      borderRadius: RADIUS.round,
    },
    shown: { backgroundColor: colors.accentFill },
  }),
);

export default BoardHeader;
