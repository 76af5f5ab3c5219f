import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Board from '../components/routines/Board';
import BoardHeader from '../components/routines/BoardHeader';
import { useIsTabShown } from '../hooks/useIsTabShown';
import { selectToday } from '../redux/slices/clock/clockSlice';
import { boardReset, selectShownSection } from '../redux/slices/routines/routinesSlice';

const RoutinesScreen = ({ route }) => {
  const dispatch = useDispatch();
  const isShown = useIsTabShown(route);
  const today = useSelector(selectToday);
  const section = useSelector(selectShownSection);

  useEffect(() => {
    if (!isShown) dispatch(boardReset());
  }, [dispatch, isShown]);

  return (
    <>
      <BoardHeader />
      {/* A new day or section is a new board: at its top, and with no card in hand. */}
      <Board key={`${today} ${section}`} section={section} />
    </>
  );
};

export default RoutinesScreen;
