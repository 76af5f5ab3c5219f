import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import Board from '../components/routines/Board';
import BoardHeader from '../components/routines/BoardHeader';
import { useIsTabShown } from '../hooks/useIsTabShown';
import { boardReset } from '../redux/slices/routines/routinesSlice';

const RoutinesScreen = ({ route }) => {
  const dispatch = useDispatch();
  const isShown = useIsTabShown(route);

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
