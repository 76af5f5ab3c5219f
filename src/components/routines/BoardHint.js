import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

/** What to do next, under a board that has no children or no tasks. */
const BoardHint = ({ hasChildren, section }) => {
  const { navigate } = useNavigation();
  return hasChildren ? (
    <EmptyState
      icon="sparkles-outline"
      title={`No ${section} tasks yet`}
      message="Add your own above, or start from a ready-made list."
    >
      <Button
        kind="primary"
        label="Choose a checklist"
        onPress={() => navigate('StarterChecklist')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="happy-outline"
      title="Each child gets a column"
      message="Add a member and switch on “Child”."
    >
      <Button
        kind="primary"
        label="Add a child"
        onPress={() => navigate('MemberEditor', { isChild: true })}
      />
    </EmptyState>
  );
};

export default BoardHint;
