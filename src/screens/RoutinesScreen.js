import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import Board from '../components/routines/Board';
import BoardHeader from '../components/routines/BoardHeader';
import { boardReset } from '../redux/slices/routines/routinesSlice';

const RoutinesScreen = () => {
  const dispatch = useDispatch();
  // Leaving the tab ends Edit and the choice of a section.
  useEffect(() => () => void dispatch(boardReset()), [dispatch]);

  return (
    <>
      <BoardHeader />
      <Board />
    </>
  );
};

export default RoutinesScreen;
