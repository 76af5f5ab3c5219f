import { StyleSheet } from 'react-native';
import { FONTS, RADIUS, SPACE, TEXT_SIZES, TOUCH_SIZE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';

/** The box that text, date and time inputs share. */
export const useInputStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    box: {
      minHeight: TOUCH_SIZE + 4,
      justifyContent: 'center',
      paddingHorizontal: SPACE.m,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADIUS.card,
      backgroundColor: colors.raised,
    },
    text: { fontFamily: FONTS.regular, fontSize: TEXT_SIZES.body, color: colors.text },
    multiline: { minHeight: 2 * TOUCH_SIZE, paddingVertical: SPACE.m, textAlignVertical: 'top' },
    highlighted: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
    faulty: { borderColor: colors.warning },
    locked: { borderColor: colors.line, backgroundColor: colors.background },
  }),
);
