import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { watchOtherTabs } from '../../api/otherTabs';
import { loadRequested, selectIsLoaded } from '../../redux/records/storageSlice';

/** Loads the stored data, and again what another tab changes. Returns whether it is loaded. */
export function useStoredData() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(loadRequested());
    return watchOtherTabs((type) => dispatch(loadRequested([type])));
  }, [dispatch]);
  return useSelector(selectIsLoaded);
}
