import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MESSAGE_ROOM } from '../../config/messages';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { zoomOf } from '../../domain/week/gridSizes';
import { listOfDay } from '../../domain/week/listRows';
import { themedStyles, useIsTablet } from '../../hooks/useTheme';
import { selectCalendarError, selectHasRead } from '../../redux/slices/calendar/calendarSlice';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { selectDaysOfWeek } from '../../redux/slices/week/weekSelectors';
import { selectChosenMember, selectWeekResets } from '../../redux/slices/week/weekSlice';
import { formatDay } from '../../utils/format';
import Label from '../common/Label';
import DayRow from './DayRow';
import MoreRow from './MoreRow';
import Pager from './Pager';
import { headHeight, PlannerCells, PlannerHeads } from './Planner';
import { useWeekActions } from './useWeekActions';

const LABEL_WIDTH = 52;
const LARGEST_LABEL_SCALE = 1.3;
const NARROWEST_COLUMN = 110;
const NARROWEST_CARD = 330;

/** The board of a 1180×820 tablet. */
const USUAL_BOARD = { width: 1156, height: 686 };

/** Whether the second view is the planner, and not the list. */
export function useHasPlanner() {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const columns = useSelector((state) => selectMembers(state).length + 1);
  const isOneChosen = useSelector((state) => selectChosenMember(state) !== undefined);
  const columnWidth = (width - 2 * SPACE.m - LABEL_WIDTH) / columns;
  return isTablet && !isOneChosen && columnWidth >= NARROWEST_COLUMN * fontScale;
}

function sizesOf({ width, height }, isPlanner, memberCount, fontScale) {
  const zoom = isPlanner ? zoomOf({ width, height }, USUAL_BOARD) : 1;
  const labelWidth = LABEL_WIDTH * zoom * Math.min(fontScale, LARGEST_LABEL_SCALE);
  const room = width - labelWidth;
  return {
    zoom,
    fontScale,
    labelWidth,
    columnWidth: room / (memberCount + 1),
    cardsInLine: Math.max(1, Math.floor(room / (NARROWEST_CARD * fontScale))),
    pageHeight: height - (isPlanner ? headHeight({ zoom, fontScale }) : 0),
  };
}

/** A day of the list. On a tablet its cards stand side by side. */
const ListedDay = ({ agenda, isRead, view: { chosen, cardsInLine, actions } }) => {
  const styles = useStyles();
  const { rows, counted } = listOfDay(agenda, chosen);
  const place = [styles.place, { width: `${100 / cardsInLine}%` }];
  return (
    <View style={styles.cards}>
      {rows.map((row) => (
        <View key={row.key} style={place}>
          <DayRow row={row} agenda={agenda} person={chosen} actions={actions} />
        </View>
      ))}
      {counted.length > 0 && (
        <MoreRow
          counted={counted}
          day={agenda.day}
          person={chosen}
          onPress={() => actions.openDay(agenda.day)}
          style={styles.more}
        />
      )}
      {rows.length === 0 && isRead && (
        <Label tone="quiet" style={styles.nothing}>
          Nothing planned
        </Label>
      )}
    </View>
  );
};

const Day = memo(function Day({ agenda, isFirst, isRead, view, onLayout }) {
  const styles = useStyles();
  const { day, isToday } = agenda;
  const { labelWidth, zoom } = view;
  const text = { tone: isToday ? 'accent' : 'text', maxFontSizeMultiplier: LARGEST_LABEL_SCALE };
  return (
    <View
      onLayout={onLayout}
      style={[styles.day, !isFirst && styles.divided, isToday && styles.today]}
    >
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={formatDay(day, isToday ? "EEEE d MMMM, 'today'" : undefined)}
        style={[styles.label, { width: labelWidth }]}
      >
        <Label bold style={{ fontSize: 14 * zoom }} {...text}>
          {formatDay(day, 'EEE')}
        </Label>
        <Label bold style={{ fontSize: 22 * zoom, lineHeight: 26 * zoom }} {...text}>
          {formatDay(day, 'd')}
        </Label>
      </View>
      {view.isPlanner ? (
        <PlannerCells agenda={agenda} view={view} />
      ) : (
        <ListedDay agenda={agenda} isRead={isRead} view={view} />
      )}
    </View>
  );
});

/** A week's days. The list opens at today, and the planner does if today would be out of view. */
const Days = ({ agendas, isRead, view }) => {
  const styles = useStyles();
  const scroller = useRef(null);
  const hasOpened = useRef(false);
  const [isLong, setIsLong] = useState(false);
  const { pageHeight, isPlanner } = view;

  const showToday = useCallback(
    ({ nativeEvent: { layout } }) => {
      if (hasOpened.current) return;
      hasOpened.current = true;
      if (!isPlanner || layout.y + layout.height > pageHeight + 1) {
        scroller.current?.scrollTo({ y: layout.y, animated: false });
      }
    },
    [isPlanner, pageHeight],
  );

  return (
    <ScrollView ref={scroller} role="group" aria-label="Days" tabIndex={0} style={styles.scroller}>
      <View
        onLayout={({ nativeEvent }) => setIsLong(nativeEvent.layout.height > pageHeight + 1)}
        style={{ minHeight: pageHeight, marginBottom: isLong ? MESSAGE_ROOM : 0 }}
      >
        {agendas.map((agenda, index) => (
          <Day
            key={agenda.day}
            {...{ agenda, isRead, view }}
            isFirst={index === 0}
            onLayout={agenda.isToday ? showToday : undefined}
          />
        ))}
      </View>
    </ScrollView>
  );
};

/** It opens afresh whenever it would otherwise stay scrolled to a place that means nothing. */
const Page = memo(function Page({ week, view }) {
  const agendas = useSelector((state) => selectDaysOfWeek(state, week));
  const hasRead = useSelector((state) => selectHasRead(state, agendas[0]));
  const hasFailed = useSelector(selectCalendarError) !== null;
  const today = useSelector(selectToday);
  const resets = useSelector(selectWeekResets);
  const key = [week, hasRead, view.isPlanner, view.chosen?.id, today, resets].join();
  return <Days key={key} agendas={agendas} isRead={hasRead && !hasFailed} view={view} />;
});

/** The Week's second view, with a row a day: the planner where it has room, and else the list. */
const WeekList = ({ size }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const members = useSelector(selectMembers);
  const chosen = useSelector(selectChosenMember);
  const hour12 = useSelector(selectHour12);
  const isPlanner = useHasPlanner();
  const actions = useWeekActions();
  const view = useMemo(
    () => ({
      ...sizesOf(size, isPlanner, members.length, fontScale),
      isPlanner,
      members,
      chosen,
      hour12,
      actions,
    }),
    [size, isPlanner, fontScale, members, chosen, hour12, actions],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      {isPlanner && <PlannerHeads view={view} />}
      <View style={styles.pages}>
        <Pager width={size.width} Page={Page} view={view} />
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    pages: { flex: 1 },
    // A browser otherwise claims a sideways drag that starts inside a scrolling element.
    scroller: { touchAction: 'pan-y' },
    day: { flexGrow: 1, flexDirection: 'row' },
    divided: { borderTopWidth: 1, borderColor: colors.line },
    today: { backgroundColor: colors.today },
    label: { alignItems: 'center', paddingTop: SPACE.s, paddingBottom: SPACE.xs },
    cards: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'flex-start',
      paddingVertical: 6,
      paddingRight: SPACE.xs,
    },
    place: { paddingVertical: 2, paddingRight: SPACE.xs },
    more: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.m },
    nothing: { padding: SPACE.m },
  }),
);

export default memo(WeekList);
