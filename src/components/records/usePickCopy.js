import { useNavigation } from '@react-navigation/native';
import { pickFile } from '../../api/files';
import { readCopyFile } from '../../redux/slices/records/copies';
import { showFile } from './showFile';

/** A function that lets the user pick a saved copy. */
export function usePickCopy() {
  const navigation = useNavigation();
  return () => showFile(navigation, { sheet: 'Restore', read: readCopyFile }, pickFile);
}
