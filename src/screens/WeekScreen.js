import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import CalendarNotices from '../components/calendar/CalendarNotices';
import Page from '../components/common/Page';
import PermissionCard from '../components/common/PermissionCard';
import { PagingProvider } from '../components/week/Pager';
import WeekBoard from '../components/week/WeekBoard';
import WeekToolbar from '../components/week/WeekToolbar';
import { SPACE } from '../config/theme';
import { useIsTablet } from '../hooks/useTheme';
import { selectLacksAccess } from '../redux/slices/access/accessSlice';

const WeekScreen = () => {
  const isTablet = useIsTablet();
  if (useSelector((state) => selectLacksAccess(state, 'event'))) {
    return (
      <Page title="Week">
        <PermissionCard kind="event" />
      </Page>
    );
  }
  return (
    <View style={[styles.screen, isTablet && styles.roomy]}>
      <PagingProvider>
        <WeekToolbar />
        <CalendarNotices />
        <WeekBoard />
      </PagingProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACE.s, padding: SPACE.s - 2 },
  roomy: { gap: SPACE.m, padding: SPACE.m },
});

export default WeekScreen;
