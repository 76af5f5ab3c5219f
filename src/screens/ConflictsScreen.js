import { useSelector } from 'react-redux';
import Sheet from '../components/common/Sheet';
import ConflictList from '../components/week/ConflictList';
import { selectShownConflicts } from '../redux/slices/week/weekSelectors';

const ConflictsScreen = () => (
  <Sheet title="Conflicts" scrolls={false} fitsContent>
    <ConflictList conflicts={useSelector(selectShownConflicts)} />
  </Sheet>
);

export default ConflictsScreen;
