import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { selectMembers } from '../../redux/slices/family/family';
import { memberChosen, selectChosenMember } from '../../redux/slices/week/weekSlice';
import Chip from '../common/Chip';

/** A tap on a member shows them alone; another shows everybody again. */
const MemberChips = ({ alignsEnd }) => {
  const dispatch = useDispatch();
  const members = useSelector(selectMembers);
  const chosen = useSelector(selectChosenMember);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.chips, alignsEnd && styles.atEnd]}
    >
      {members.map((member) => (
        <Chip
          key={member.id}
          label={member.name}
          aria-label={`Only ${member.name}`}
          color={member.color}
          style={styles.chip}
          selected={member === chosen}
          onPress={() => dispatch(memberChosen(member === chosen ? null : member.id))}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The padding keeps the chips' shadows from being cut off.
  scroller: { flex: 1, margin: -SPACE.xs },
  chips: { flexGrow: 1, gap: SPACE.s, padding: SPACE.xs },
  chip: { maxWidth: 140 },
  atEnd: { justifyContent: 'flex-end' },
});

export default MemberChips;
