import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHoursHeight } from '../../redux/slices/week/weekSelectors';
import DayCards from './DayCards';
import DayLines from './DayLines';
import HourGrid from './HourGrid';
import Pager, { Pages, WhileResting } from './Pager';
import { useGridView } from './useGridView';
import { usePlacedWeek } from './usePlacedWeek';
import WeekHead from './WeekHead';

const DaysPage = memo(function DaysPage({ week, view }) {
  const { days } = usePlacedWeek(week, view);
  return days.map((day, index) => <DayCards key={index} day={day} view={view} />);
});

const HeadPage = memo(function HeadPage({ week, view }) {
  const hoursHeight = useSelector((state) => selectHoursHeight(state, week, view));
  return (
    <View style={{ height: view.height - hoursHeight }}>
      <WeekHead week={week} view={view} />
    </View>
  );
});

/** The weeks' heads, and under them their days on one grid of hours. */
const WeekGrid = ({ size }) => {
  const view = useGridView(size);
  return (
    <Pager width={view.pageWidth} view={view}>
      <View>
        <WhileResting left={view.gutterWidth}>
          <DayLines view={view} isInHead />
        </WhileResting>
        <Pages fitsPage Page={HeadPage} left={view.gutterWidth} />
      </View>
      <HourGrid view={view}>
        <Pages Page={DaysPage} left={view.gutterWidth} />
      </HourGrid>
    </Pager>
  );
};

export default memo(WeekGrid);
