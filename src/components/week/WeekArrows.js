import { useDispatch } from 'react-redux';
import { turnWeek } from '../../redux/slices/week/weekSlice';
import Button from '../common/Button';

const Arrow = ({ weeks, ...button }) => {
  const dispatch = useDispatch();
  return <Button iconOnly repeatable onPress={() => dispatch(turnWeek(weeks))} {...button} />;
};

const WeekArrows = () => (
  <>
    <Arrow icon="chevron-back" label="Previous week" weeks={-1} />
    <Arrow icon="chevron-forward" label="Next week" weeks={1} />
  </>
);

export default WeekArrows;
