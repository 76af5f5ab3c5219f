import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { countRows } from '../../domain/week/banners';
import { selectBanners } from '../../redux/slices/eventSelectors';
import { selectShownWeek, selectWeekResets } from '../../redux/slices/weekSlice';
import HourGrid from './HourGrid';
import PageStrip from './PageStrip';
import { usePages } from './usePages';
import { useWeekSwipe } from './useWeekSwipe';
import { useWeekView } from './useWeekView';
import { WeekBody, WeekHead } from './WeekPage';

/** The half row shows that more banners scroll into view. */
const MOST_BANNER_ROWS = 3.5;

/** The weeks as pages: their heads in one strip, and their bodies in another over the hours. */
const WeekPager = ({ size }) => {
  const week = useSelector(selectShownWeek);
  const resets = useSelector(selectWeekResets);
  const view = useWeekView(size);
  const { pages, shown } = usePages(week, view);
  const { position, gesture } = useWeekSwipe(shown, view.pageWidth, view.actions);

  const rows = useSelector((state) => countRows(selectBanners(state, week, view.chosen?.id)));
  const headHeight =
    view.headerHeight + Math.min(Math.max(1, rows), MOST_BANNER_ROWS) * view.bannerHeight;
  const strip = { pages, position, width: view.pageWidth };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={{ height: headHeight }}>
          <PageStrip {...strip} Page={WeekHead} />
        </View>
        <HourGrid week={week} view={view} height={size.height - headHeight} resetKey={resets}>
          <PageStrip {...strip} Page={WeekBody} />
        </HourGrid>
      </View>
    </GestureDetector>
  );
};

export default WeekPager;
