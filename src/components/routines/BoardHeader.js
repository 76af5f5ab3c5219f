import { useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import { SECTIONS } from '../../config/routines';
import { RADIUS, SPACE, TABLET_WIDTH, TOUCH_SIZE } from '../../config/theme';
import { PINNED_TEXT_SCALE } from '../../domain/routines/boardMetrics';
import { TAP_MS } from '../../domain/routines/touches';
import { themedStyles, useIsTablet } from '../../hooks/useTheme';
import { selectLacking } from '../../redux/slices/routines/routineSelectors';
import {
  selectIsEditing,
  selectShownSection,
  setEditing,
  showSection,
} from '../../redux/slices/routines/routinesSlice';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';
import Tap from '../common/Tap';
import BoardClock from './BoardClock';
import { SetUpButtons } from './BoardSetUp';

const SectionOption = ({ section: { id, label, icon }, isShown }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const show = useCallback(() => dispatch(showSection(id)), [dispatch, id]);
  // Tap hears only the first finger on the screen. A gesture also answers while a hand rests.
  const anyFinger = useMemo(
    () =>
      Gesture.Tap()
        .withTestId(`show ${id}`)
        .runOnJS(true)
        .maxDistance(TOUCH_SIZE)
        .maxDuration(TAP_MS)
        .onStart(show),
    [id, show],
  );
  const tone = isShown ? 'onFill' : 'text';
  return (
    <GestureDetector gesture={anyFinger}>
      <View collapsable={false} style={styles.grow}>
        <Tap
          role="radio"
          aria-label={label}
          aria-checked={isShown}
          onPress={show}
          style={[styles.option, isShown && styles.shown]}
        >
          <Icon name={isShown ? icon : `${icon}-outline`} size={22} tone={tone} />
          <Label bold tone={tone} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {label}
          </Label>
        </Tap>
      </View>
    </GestureDetector>
  );
};

const SectionSwitch = () => {
  const styles = useStyles();
  const shown = useSelector(selectShownSection);
  return (
    <View role="radiogroup" aria-label="Routine" style={styles.track}>
      {SECTIONS.map((section) => (
        <SectionOption key={section.id} section={section} isShown={section.id === shown} />
      ))}
    </View>
  );
};

const BoardHeader = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { width, fontScale } = useWindowDimensions();
  const isEditing = useSelector(selectIsEditing);
  const isTablet = useIsTablet();
  const lacking = useSelector((state) => selectLacking(state, selectShownSection(state)));
  const isOneLine = width >= TABLET_WIDTH * fontScale;
  return (
    <View style={styles.header}>
      <Row style={isOneLine && styles.roomy}>
        <BoardClock />
        {isOneLine && <SectionSwitch />}
        <Button
          kind={isEditing ? 'primary' : 'secondary'}
          icon={isEditing ? 'checkmark' : 'pencil'}
          iconOnly={!isOneLine}
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => dispatch(setEditing(!isEditing))}
        />
      </Row>
      {!isOneLine && <SectionSwitch />}
      {(isEditing || (lacking && !isTablet)) && (
        <Row wrap style={styles.tools}>
          {isEditing && (
            <Label size="small" tone="quiet" style={styles.hint}>
              Tap a task to change it. Hold it to drag it.
            </Label>
          )}
          <SetUpButtons lacking={lacking} />
        </Row>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    header: {
      gap: SPACE.s,
      paddingHorizontal: SPACE.m,
      paddingTop: SPACE.s,
      paddingBottom: SPACE.s,
    },
    roomy: { gap: SPACE.m },
    tools: { justifyContent: 'center' },
    hint: { flexGrow: 1, paddingLeft: SPACE.xs },
    grow: { flexGrow: 1 },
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
