import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACE, TEXT_SIZES, TOUCH_SIZE } from '../../config/theme';
import { sum } from '../../domain/week/boxes';
import { textWidth } from '../../utils/fitText';
import { useInitials } from '../../hooks/useInitials';
import { useIsTablet, useTheme } from '../../hooks/useTheme';
import { selectMembers } from '../../redux/slices/family/family';
import { dayWidened, memberChosen, selectChosenMember } from '../../redux/slices/week/weekSlice';
import { inkOf, lineOf, tintOf } from '../../utils/color';
import Label from '../common/Label';
import Tap from '../common/Tap';

const GAP = SPACE.xs;
const BORDER = 1.5;
const ROOMY = { size: 'body', padding: SPACE.m };
const SNUG = { size: 'small', padding: 6 };

/** The width of a row of chips that show the members' names. */
export function chipsWidth(members, fontScale, { size, padding } = SNUG) {
  const widthOf = ({ name }) =>
    textWidth(name, TEXT_SIZES[size] * fontScale) + 2 * (padding + BORDER);
  return sum(members.map((member) => Math.max(TOUCH_SIZE, widthOf(member)) + GAP)) - GAP;
}

/**
 * A tap on a member shows them alone; another shows everybody again. Every chip is whole: where
 * names do not fit the `room`, initials stand for them, and those flow onto another line.
 */
const MemberChips = ({ room }) => {
  const dispatch = useDispatch();
  const theme = useTheme();
  const isTablet = useIsTablet();
  const { fontScale } = useWindowDimensions();
  const members = useSelector(selectMembers);
  const chosen = useSelector(selectChosenMember);
  const initialsOf = useInitials();
  const named = [ROOMY, SNUG].find((look) => chipsWidth(members, fontScale, look) <= room);
  const { size, padding } = named ?? SNUG;

  function choose(memberId) {
    dispatch(memberChosen(memberId));
    // One member's week needs no wide day, except on a phone, which keeps its own.
    if (isTablet) dispatch(dayWidened(null));
  }

  return (
    <View style={styles.chips}>
      {members.map((member) => {
        const isChosen = member === chosen;
        const look = {
          paddingHorizontal: padding,
          borderColor: lineOf(member.color, theme),
          backgroundColor: isChosen ? member.color : tintOf(member.color, theme),
        };
        const color = isChosen ? theme.colors.onFill : inkOf(member.color, theme);
        return (
          <Tap
            key={member.id}
            role="checkbox"
            aria-label={`Only ${member.name}`}
            aria-checked={isChosen}
            onPress={() => choose(isChosen ? null : member.id)}
            style={[styles.chip, look]}
          >
            <Label bold size={size} style={{ color }}>
              {named ? member.name : initialsOf(member)}
            </Label>
          </Tap>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  chip: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER,
    borderRadius: RADIUS.round,
  },
});

export default MemberChips;
