import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { countRows } from '../../domain/week/banners';
import { selectBanners } from '../../redux/slices/calendar/eventSelectors';
import { selectShownWeek } from '../../redux/slices/week/weekSlice';
import HourGrid from './HourGrid';
import Pages from './Pages';
import PageStrip from './PageStrip';
import { useWeekSwipe } from './useWeekSwipe';
import { useWeekView } from './useWeekView';
import { WeekBody, WeekHead } from './WeekPage';

/** The half row shows that more banners scroll into view. */
const MOST_BANNER_ROWS = 3.5;

/** As tall as the days' headers and the banners of the week on screen. */
const HeadBox = ({ view, children }) => {
  const rows = useSelector((state) =>
    countRows(selectBanners(state, selectShownWeek(state), view.chosen?.id)),
  );
  const height =
    view.headerHeight + Math.min(Math.max(1, rows), MOST_BANNER_ROWS) * view.bannerHeight;
  return <View style={{ height }}>{children}</View>;
};

/**
 * The weeks as pages: their heads in one strip, and their bodies in another over the hours. Only
 * the parts inside follow the week, so a turn does not draw this frame again.
 */
const WeekPager = ({ size }) => {
  const view = useWeekView(size);
  const { position, gesture, showPage } = useWeekSwipe(view.pageWidth, view.actions);
  const strip = { position, width: view.pageWidth };
  return (
    <Pages view={view} onShow={showPage}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <HeadBox view={view}>
            <PageStrip {...strip} Page={WeekHead} />
          </HeadBox>
          <HourGrid view={view}>
            <PageStrip {...strip} Page={WeekBody} />
          </HourGrid>
        </View>
      </GestureDetector>
    </Pages>
  );
};

export default WeekPager;
