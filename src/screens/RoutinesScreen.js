import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import Board from '../components/routines/Board';
import BoardHeader from '../components/routines/BoardHeader';
import { boardReset } from '../redux/slices/boardSlice';

const RoutinesScreen = ({ route }) => {
  const dispatch = useDispatch();
  // Not `useIsFocused`: a sheet over the board must leave it as it is.
  const isShown = useNavigationState((state) => state.routes[state.index].key === route.key);

  useEffect(() => {
    if (!isShown) dispatch(boardReset());
  }, [dispatch, isShown]);

  return (
    <>
      <BoardHeader />
      <Board />
    </>
  );
};

export default RoutinesScreen;
