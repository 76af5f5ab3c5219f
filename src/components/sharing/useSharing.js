import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { pickFile, watchOpenedFiles } from '../../api/files';
import { readInvitationFile } from '../../redux/slices/sharing/invitations';
import { syncRequested } from '../../redux/slices/sharing/sharingSlice';

/** Shows what is in a file, or why it cannot be accepted. `getFile` gives null for no file. */
async function showInvitation(navigation, getFile) {
  try {
    const file = await getFile();
    if (file) navigation.navigate('InviteAccept', { invitation: await readInvitationFile(file) });
  } catch (error) {
    navigation.navigate('InviteAccept', { problem: error.message });
  }
}

/** A function that lets the user pick an invitation file. */
export function usePickInvitation() {
  const navigation = useNavigation();
  return () => showInvitation(navigation, pickFile);
}

/** Shows each file that the app is opened with, once there is a `navigation`. */
export function useOpenedInvitations(navigation) {
  useEffect(() => {
    if (!navigation) return undefined;
    return watchOpenedFiles((getFile) => showInvitation(navigation, getFile));
  }, [navigation]);
}

/** A phone is pocketed right after an edit, and its clock stops before the next batch is due. */
export function useSyncOnLeaving() {
  const dispatch = useDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') dispatch(syncRequested());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
