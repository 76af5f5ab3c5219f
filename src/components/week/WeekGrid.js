import { memo } from 'react';
import { View } from 'react-native';
import HourGrid from './HourGrid';
import PageStrip from './PageStrip';
import { useGridView } from './useGridView';
import { WeekBody, WeekHead } from './WeekPage';
import WeekPager from './WeekPager';

/** The weeks' heads in one strip, and their bodies in another over the one grid of hours. */
const WeekGrid = ({ size }) => {
  const view = useGridView(size);
  return (
    <WeekPager view={view}>
      {(strip) => (
        <>
          <View style={{ height: view.headHeight }}>
            <PageStrip {...strip} Page={WeekHead} />
          </View>
          <HourGrid view={view}>
            <PageStrip {...strip} Page={WeekBody} />
          </HourGrid>
        </>
      )}
    </WeekPager>
  );
};

export default memo(WeekGrid);
