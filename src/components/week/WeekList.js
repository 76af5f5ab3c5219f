import { memo, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { READING_WIDTH, TOUCH_SIZE } from '../../config/theme';
import { openingIndex, rowsOfWeek } from '../../domain/week/listRows';
import { selectCalendarError, selectHasRead } from '../../redux/slices/calendar/calendarSlice';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectMembers } from '../../redux/slices/family/family';
import { selectDaysOfWeek } from '../../redux/slices/week/weekSelectors';
import {
  selectChosenMember,
  selectShownWeek,
  selectWeekResets,
} from '../../redux/slices/week/weekSlice';
import DayCardPart, { CARD_PADDING } from './DayCardPart';
import PageStrip from './PageStrip';
import { useWeekActions } from './useWeekActions';
import WeekPager from './WeekPager';

const layoutOf = (rows, index) => ({ index, offset: rows[index].top, length: rows[index].height });

const Rows = ({ agendas, isRead, view }) => {
  const isSound = useSelector(selectCalendarError) === null;
  const isShown = useSelector((state) => selectShownWeek(state) === agendas[0].day);
  const rows = useMemo(() => rowsOfWeek(agendas, view), [agendas, view]);
  const [firstIndex] = useState(() => openingIndex(rows, view.height));
  return (
    <FlatList
      role="group"
      aria-label="Days"
      tabIndex={0}
      data={rows}
      renderItem={({ item }) => (
        <DayCardPart row={item} isRead={isRead && isSound} actions={view.actions} />
      )}
      getItemLayout={layoutOf}
      initialScrollIndex={Math.min(firstIndex, rows.length - 1)}
      initialNumToRender={Math.ceil(view.height / TOUCH_SIZE) + 1}
      windowSize={isShown ? 7 : 1}
      style={styles.scroller}
      contentContainerStyle={styles.cards}
    />
  );
};

/** It opens afresh, at today, whenever it would otherwise be left at a place that means nothing. */
const ListPage = memo(function ListPage({ week, view }) {
  const agendas = useSelector((state) => selectDaysOfWeek(state, week));
  const isRead = useSelector((state) => selectHasRead(state, agendas[0]));
  const key = [
    week,
    isRead,
    view.chosen?.id,
    useSelector(selectToday),
    useSelector(selectWeekResets),
  ];
  return <Rows key={key.join()} agendas={agendas} isRead={isRead} view={view} />;
});

/** The week as a card a day and a row an event. */
const WeekList = ({ size: { width, height } }) => {
  const { fontScale } = useWindowDimensions();
  const members = useSelector(selectMembers);
  const chosen = useSelector(selectChosenMember);
  const actions = useWeekActions();
  const view = useMemo(() => {
    const rowWidth = Math.min(width, READING_WIDTH) - 2 * CARD_PADDING;
    return { pageWidth: width, height, rowWidth, fontScale, members, chosen, actions };
  }, [width, height, fontScale, members, chosen, actions]);
  return <WeekPager view={view}>{(strip) => <PageStrip {...strip} Page={ListPage} />}</WeekPager>;
};

const styles = StyleSheet.create({
  // A browser otherwise claims a sideways drag that starts inside a scrolling element.
  scroller: { touchAction: 'pan-y' },
  cards: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
});

export default memo(WeekList);
