import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import Icon from '../components/common/Icon';
import Label from '../components/common/Label';
import Page from '../components/common/Page';
import Row from '../components/common/Row';
import Tap from '../components/common/Tap';
import MealCalendarNotice from '../components/meals/MealCalendarNotice';
import WeekArrows from '../components/week/WeekArrows';
import { MEAL_SLOTS } from '../config/meals';
import { RADIUS, SPACE } from '../config/theme';
import { themedStyles, useIsTablet } from '../hooks/useTheme';
import { selectToday } from '../redux/slices/clock/clockSlice';
import { selectMealsOfDay } from '../redux/slices/meals/mealSelectors';
import { selectTodayRequests, todaysMealsRequested } from '../redux/slices/meals/mealsSlice';
import { returnedToToday, selectShownWeek, selectThisWeek } from '../redux/slices/week/weekSlice';
import { daysFrom } from '../utils/days';
import { formatDay, formatWeek } from '../utils/format';

const DATE_WIDTH = 150;

/** In a narrower window, at the usual text size, a day's slots would break their words. */
const ONE_ROW_WIDTH = 280;

const Slot = ({ date, slot, title, isStacked }) => {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { navigate } = useNavigation();
  return (
    <Tap
      aria-label={`${slot.label}, ${formatDay(date)}: ${title ?? 'not planned'}`}
      onPress={() => navigate('MealEditor', { date, slot: slot.id })}
      style={[
        styles.slot,
        !isStacked && styles.sharing,
        isTablet && styles.wideSlot,
        title ? styles.filled : styles.empty,
      ]}
    >
      <Label size={isTablet ? 'small' : 'caption'} tone="quiet">
        {slot.label}
      </Label>
      {title ? (
        <Label bold size={isTablet ? 'large' : 'small'} numberOfLines={isTablet ? 2 : 3}>
          {title}
        </Label>
      ) : (
        <Icon name="add" tone="accent" />
      )}
    </Tap>
  );
};

/** A day of the plan with its three slots. */
const MealDay = ({ date, isToday, onLayout }) => {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < ONE_ROW_WIDTH * fontScale + (isTablet ? DATE_WIDTH * fontScale : 0);
  const meals = useSelector((state) => selectMealsOfDay(state, date));
  return (
    <View style={[styles.day, isTablet && styles.wideDay]} onLayout={onLayout}>
      <Label
        heading={2}
        size={isTablet ? 'large' : 'body'}
        tone={isToday ? 'accent' : 'text'}
        style={isTablet && [styles.date, { width: DATE_WIDTH * fontScale }]}
      >
        {formatDay(date, 'EEEE d')}
        {isToday && `${isTablet ? '\n' : ' · '}Today`}
      </Label>
      <Row style={[styles.slots, isTablet && styles.wideSlots, isStacked && styles.stacked]}>
        {MEAL_SLOTS.map((slot) => (
          <Slot
            key={slot.id}
            date={date}
            slot={slot}
            isStacked={isStacked}
            title={meals.find((meal) => meal.slot === slot.id)?.title}
          />
        ))}
      </Row>
    </View>
  );
};

/**
 * Scrolls a page of `days` so that it shows today: when it first opens, on a new day, and when
 * today's meals are asked for. Otherwise the page stays where it is, also while its tab sleeps.
 */
function useTodayInView(days, today) {
  const ref = useRef(null);
  const occasion = `${today} ${useSelector(selectTodayRequests)}`;
  const revealedFor = useRef(null);
  const [pageHeight, setPageHeight] = useState(0);
  const [layouts, setLayouts] = useState({});
  const isLaidOut = pageHeight > 0 && Object.keys(layouts).length === days.length;

  const reveal = useEffectEvent(() => {
    const day = layouts[days.indexOf(today)];
    if (!day || revealedFor.current === occasion) return;
    revealedFor.current = occasion;
    const showsFromTop = day.y + day.height <= pageHeight;
    ref.current.scrollTo({ y: showsFromTop ? 0 : day.y - SPACE.l, animated: false });
  });

  useEffect(() => {
    if (isLaidOut) reveal();
  }, [isLaidOut, occasion]);

  return {
    pageProps: { ref, onLayout: ({ nativeEvent }) => setPageHeight(nativeEvent.layout.height) },
    noteDayLayout: (index, layout) => setLayouts((all) => ({ ...all, [index]: layout })),
  };
}

/** The plan for the week that the Week shows; turning one turns the other. */
const MealsScreen = () => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const today = useSelector(selectToday);
  const week = useSelector(selectShownWeek);
  const isThisWeek = useSelector(selectThisWeek) === week;
  const days = daysFrom(week, 7);
  const { pageProps, noteDayLayout } = useTodayInView(days, today);

  function backToToday() {
    dispatch(returnedToToday());
    dispatch(todaysMealsRequested());
  }

  const actions = (
    <>
      <WeekArrows />
      <Button icon="book-outline" label="Recipes" onPress={() => navigate('Recipes')} />
    </>
  );

  return (
    <Page
      pinsTitle
      title={`Meals, ${formatWeek(week, today, 'MMM')}`}
      actions={actions}
      {...pageProps}
    >
      <MealCalendarNotice />
      {days.map((date, index) => (
        <MealDay
          key={date}
          date={date}
          isToday={date === today}
          onLayout={({ nativeEvent }) => noteDayLayout(index, nativeEvent.layout)}
        />
      ))}
      {!isThisWeek && <Button kind="plain" label="Back to today" onPress={backToToday} />}
    </Page>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    day: { gap: SPACE.xs },
    wideDay: { flexGrow: 1, flexDirection: 'row' },
    date: { alignSelf: 'center' },
    slots: { alignItems: 'stretch' },
    wideSlots: { flex: 1, gap: SPACE.m },
    stacked: { flexDirection: 'column' },
    sharing: { flex: 1 },
    slot: {
      padding: SPACE.s + 2,
      borderWidth: 1,
      borderRadius: RADIUS.card,
    },
    wideSlot: { justifyContent: 'center', paddingHorizontal: SPACE.l },
    filled: { borderColor: colors.card, backgroundColor: colors.card, boxShadow: shadow },
    empty: { borderColor: colors.outline, borderStyle: 'dashed' },
  }),
);

export default MealsScreen;
