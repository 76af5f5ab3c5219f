import { useNavigation } from '@react-navigation/native';
import { pickFile } from '../../api/files';
import { readBackupFile } from '../../redux/slices/backup/backups';
import { showFile } from '../records/showFile';

/** A function that lets the user pick a backup. */
export function usePickBackup() {
  const navigation = useNavigation();
  return () => showFile(navigation, { sheet: 'Restore', read: readBackupFile }, pickFile);
}
