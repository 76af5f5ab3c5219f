import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { extraBannerHeight } from '../../domain/week/gridSizes';
import { selectBanners } from '../../redux/slices/week/weekSelectors';
import { selectShownWeek } from '../../redux/slices/week/weekSlice';
import DayCards from './DayCards';
import HourGrid from './HourGrid';
import Pager, { Pages } from './Pager';
import { useGridView } from './useGridView';
import { usePlacedWeek } from './usePlacedWeek';
import WeekHead from './WeekHead';

const WeekDays = memo(function WeekDays({ week, view }) {
  const { days } = usePlacedWeek(week, view);
  return days.map((day, index) => <DayCards key={index} day={day} view={view} />);
});

/** As tall as the banners of the week on screen need. Nothing else depends on their number. */
const HeadRoom = ({ view, children }) => {
  const week = useSelector(selectShownWeek);
  const rows = useSelector((state) => selectBanners(state, week).rows);
  return (
    <View testID="week-heads" style={{ height: view.headHeight + extraBannerHeight(rows, view) }}>
      {children}
    </View>
  );
};

/** The weeks' heads, and under them their days on one grid of hours. */
const WeekGrid = ({ size }) => {
  const view = useGridView(size);
  return (
    <Pager width={view.pageWidth} view={view}>
      <HeadRoom view={view}>
        <Pages Page={WeekHead} left={view.gutterWidth} />
      </HeadRoom>
      <HourGrid view={view}>
        <Pages Page={WeekDays} left={view.gutterWidth} />
      </HourGrid>
    </Pager>
  );
};

export default memo(WeekGrid);
