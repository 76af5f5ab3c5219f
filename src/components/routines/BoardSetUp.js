import { useNavigation } from '@react-navigation/native';
import { useIsTablet } from '../../hooks/useTheme';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

/** The ways to fill the board. The one that gives what it is `lacking` stands out. */
export const SetUpButtons = ({ lacking }) => {
  const { navigate } = useNavigation();
  const kindOf = (name) => (name === lacking ? 'primary' : 'secondary');
  return (
    <>
      <Button
        kind={kindOf('tasks')}
        icon="list"
        label="Use starter checklist"
        onPress={() => navigate('StarterChecklist')}
      />
      <Button
        kind={kindOf('child')}
        icon="person-add"
        label="Add a child"
        onPress={() => navigate('MemberEditor', { isChild: true })}
      />
    </>
  );
};

const HINTS = {
  child: () => ({
    icon: 'happy-outline',
    title: 'Each child gets a column',
    message: 'Add a member and switch on “Child”.',
  }),
  tasks: (section) => ({
    icon: 'sparkles-outline',
    title: `No ${section} tasks yet`,
    message: 'Add your own above, or start from a ready-made list.',
  }),
};

/** What to do next, under the columns. On a phone that is out of view, so the header has the buttons. */
export const BoardHint = ({ lacking, section }) => (
  <EmptyState {...HINTS[lacking](section)}>
    {useIsTablet() && <SetUpButtons lacking={lacking} />}
  </EmptyState>
);
