import { useNavigation } from '@react-navigation/native';
import { isStorageFull } from '../api/storage';

/** The props of a button that leads out of a full store. */
export function useMakeRoom() {
  const navigation = useNavigation();
  return { label: 'Make room', onPress: () => navigation.navigate('MakeRoom') };
}

/** Those props, if making room would help with this error. */
export function useMakeRoomFor(error) {
  const makeRoom = useMakeRoom();
  return isStorageFull(error) ? makeRoom : undefined;
}
