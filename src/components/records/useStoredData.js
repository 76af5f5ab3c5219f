import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { askToKeepStorage } from '../../api/keepStorage';
import { openStorage } from '../../redux/records/persistence';
import { selectIsLoaded } from '../../redux/records/storageSlice';
import { selectFamily } from '../../redux/slices/family/family';

/** Loads the stored data. Returns whether it is loaded. */
export function useStoredData() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(openStorage());
  }, [dispatch]);

  // Some browsers put the question to the user, so it waits until there is something to keep.
  const hasFamily = useSelector((state) => Boolean(selectFamily(state)));
  useEffect(() => {
    if (hasFamily) askToKeepStorage();
  }, [hasFamily]);

  return useSelector(selectIsLoaded);
}
