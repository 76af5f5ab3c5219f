import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACE, TEXT_SIZES, TOUCH_SIZE } from '../../config/theme';
import { themedStyles, useIsTablet } from '../../hooks/useTheme';
import { selectMembers } from '../../redux/slices/family/family';
import { dayWidened, memberChosen, selectChosenMember } from '../../redux/slices/week/weekSlice';
import { textWidth } from '../../utils/fitText';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import Tap from '../common/Tap';

const GAP = SPACE.xs;
const FACE = { besideName: 24, alone: 34 };
const PADDING = { left: 7, between: 5, right: 9 };

/** The width of a row of chips that show the members' names. */
function chipsWidth(members, fontScale) {
  const frame = PADDING.left + FACE.besideName + PADDING.between + PADDING.right + GAP;
  const widthOf = ({ name }) => frame + textWidth(name, TEXT_SIZES.body * fontScale);
  return members.reduce((width, member) => width + widthOf(member), -GAP);
}

/**
 * A tap on a member shows them alone; another shows everybody again. Where the names do not fit
 * the `room`, the avatars stand alone, and those flow onto another line.
 */
const MemberChips = ({ room }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const { fontScale } = useWindowDimensions();
  const members = useSelector(selectMembers);
  const chosen = useSelector(selectChosenMember);
  const hasNames = chipsWidth(members, fontScale) <= room;

  function choose(memberId) {
    dispatch(memberChosen(memberId));
    // One member's week needs no wide day, except on a phone, which keeps its own.
    if (isTablet) dispatch(dayWidened(null));
  }

  return (
    <View style={[styles.chips, !hasNames && styles.wrapping]}>
      {members.map((member) => {
        const isChosen = member === chosen;
        return (
          <Tap
            key={member.id}
            role="checkbox"
            aria-label={`Only ${member.name}`}
            aria-checked={isChosen}
            onPress={() => choose(isChosen ? null : member.id)}
            style={[
              styles.chip,
              hasNames && styles.named,
              isChosen && { backgroundColor: member.color },
            ]}
          >
            <Avatar
              person={member}
              icon={isChosen && !member.picture ? 'checkmark' : undefined}
              size={hasNames ? FACE.besideName : FACE.alone}
            />
            {hasNames && (
              <Label bold tone={isChosen ? 'onFill' : 'text'}>
                {member.name}
              </Label>
            )}
          </Tap>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    chips: { flexDirection: 'row', gap: GAP },
    wrapping: { flexShrink: 1, flexWrap: 'wrap' },
    chip: {
      minWidth: TOUCH_SIZE,
      minHeight: TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: PADDING.between,
      borderRadius: RADIUS.round,
      backgroundColor: colors.raised,
      boxShadow: shadow,
    },
    named: { paddingLeft: PADDING.left, paddingRight: PADDING.right },
  }),
);

export default MemberChips;
