import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Pages from './Pages';
import { useWeekSwipe } from './useWeekSwipe';

/**
 * Turns the weeks with a swipe. `children` is a function from the props of a PageStrip to what is
 * drawn. Only the pages follow the week, so a turn does not draw this frame again.
 */
const WeekPager = ({ view, children }) => {
  const { position, gesture, showPage } = useWeekSwipe(view.pageWidth, view.actions);
  return (
    <Pages view={view} onShow={showPage}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.pager}>
          {children({ position, width: view.pageWidth })}
        </View>
      </GestureDetector>
    </Pages>
  );
};

const styles = StyleSheet.create({ pager: { position: 'absolute', inset: 0, userSelect: 'none' } });

export default WeekPager;
