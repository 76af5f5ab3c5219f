import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { pickFile, watchOpenedFiles } from '../../api/files';
import { readInvitationFile } from '../../redux/slices/sharing/invitations';
import { syncRequested } from '../../redux/slices/sharing/sharingSlice';
import { showFile } from '../records/showFile';

const AS_INVITATION = { sheet: 'InviteAccept', read: readInvitationFile };

/** A function that lets the user pick an invitation file. */
export function usePickInvitation() {
  const navigation = useNavigation();
  return () => showFile(navigation, AS_INVITATION, pickFile);
}

/** Shows each file that the app is opened with, once there is a `navigation`. */
export function useOpenedInvitations(navigation) {
  useEffect(() => {
    if (!navigation) return undefined;
    return watchOpenedFiles((getFile) => showFile(navigation, AS_INVITATION, getFile));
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
