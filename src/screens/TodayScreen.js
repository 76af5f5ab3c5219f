import { StyleSheet, View } from 'react-native';
import CalendarNotices from '../components/calendar/CalendarNotices';
import ScrollArea from '../components/common/ScrollArea';
import DayPlan from '../components/today/DayPlan';
import MealsCard from '../components/today/MealsCard';
import RoutineCard from '../components/today/RoutineCard';
import ShoppingCard from '../components/today/ShoppingCard';
import TodayHeader from '../components/today/TodayHeader';
import { useWeekPreload } from '../components/today/useWeekPreload';
import { SPACE } from '../config/theme';
import { useIsTablet } from '../hooks/useTheme';

const TodayScreen = () => {
  const isTablet = useIsTablet();
  useWeekPreload();
  return (
    <ScrollArea>
      <TodayHeader />
      <CalendarNotices />
      <View style={[styles.stack, isTablet && styles.columns]}>
        <View style={isTablet && styles.main}>
          <DayPlan />
        </View>
        <View style={[styles.stack, isTablet && styles.side]}>
          <MealsCard />
          <RoutineCard />
          <ShoppingCard />
        </View>
      </View>
    </ScrollArea>
  );
};

const styles = StyleSheet.create({
  stack: { gap: SPACE.l },
  columns: { flexGrow: 1, flexDirection: 'row' },
  main: { flex: 2 },
  side: { flex: 1, minWidth: 260 },
});

export default TodayScreen;
