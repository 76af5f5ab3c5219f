import { useNavigationState } from '@react-navigation/native';

/** Unlike `useIsFocused`, this stays true under a sheet. */
export const useIsTabShown = (route) =>
  useNavigationState((state) => state.routes[state.index].key === route.key);
