import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SECTIONS } from '../../config/routines';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { selectShownSection, showSection } from '../../redux/slices/routines/routinesSlice';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';

const SectionSwitch = ({ style }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const shown = useSelector(selectShownSection);
  return (
    <View role="radiogroup" aria-label="Routine" style={[styles.track, style]}>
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

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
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

export default SectionSwitch;
