import Sheet from '../components/common/Sheet';
import ConflictList from '../components/week/ConflictList';

const ConflictsScreen = () => (
  <Sheet title="Conflicts" scrolls={false} fitsContent>
    <ConflictList />
  </Sheet>
);

export default ConflictsScreen;
