import RefusedFile from '../components/records/RefusedFile';
import RestoreSheet from '../components/records/RestoreSheet';
import { usePickCopy } from '../components/records/usePickCopy';

const RestoreScreen = ({ route }) => {
  const { contents: copy, problem } = route.params;
  const pickCopy = usePickCopy();
  if (copy) return <RestoreSheet copy={copy} />;
  return <RefusedFile title="Restore a copy" problem={problem} onPickAnother={pickCopy} />;
};

export default RestoreScreen;
