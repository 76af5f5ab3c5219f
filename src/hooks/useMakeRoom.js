import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isStorageFull } from '../api/storage';
import { selectTimesRoomWasMade } from '../redux/records/storageSlice';

/** The props of a button that leads out of a full store. */
export function useMakeRoom() {
  const navigation = useNavigation();
  return { label: 'Make room', onPress: () => navigation.navigate('MakeRoom') };
}

/** A save's `error` until room has been made for it, and the `makeRoom` button if that would help. */
export function useSaveError(error) {
  const { label, onPress } = useMakeRoom();
  const timesMade = useSelector(selectTimesRoomWasMade);
  const [asked, setAsked] = useState(null);
  if (!isStorageFull(error)) return { error };
  if (asked?.error === error && asked.timesMade !== timesMade) return {};

  function makeRoom() {
    setAsked({ error, timesMade });
    onPress();
  }
  return { error, makeRoom: { label, onPress: makeRoom } };
}
