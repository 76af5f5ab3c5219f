// Today's cards for the meals, the routine and the shopping.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { SECTIONS } from '../../config/routines';
import { SPACE } from '../../config/theme';
import { slotById } from '../../domain/meals/plan';
import { isAllDone, progressText } from '../../domain/routines/completions';
import { useIsTablet, useTheme } from '../../hooks/useTheme';
import { selectLacksAccess } from '../../redux/slices/access/accessSlice';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectMealsOfDay } from '../../redux/slices/meals/mealSelectors';
import { todaysMealsRequested } from '../../redux/slices/meals/mealsSlice';
import { selectColumns, selectDoneCount } from '../../redux/slices/routines/routineSelectors';
import { selectCurrentSection } from '../../redux/slices/routines/routinesSlice';
import {
  listChosen,
  selectHasListed,
  selectOpenItems,
  selectShoppingError,
  selectShownList,
} from '../../redux/slices/shopping/shoppingSlice';
import { returnedToToday } from '../../redux/slices/week/weekSlice';
import { inkOf } from '../../utils/color';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Label from '../common/Label';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

/**
 * A card that opens its `tab`, which `onOpen` can first turn to what the card shows.
 * `summary` is its content in words, for screen readers.
 */
const TabCard = ({ tab, icon, title, summary, onOpen, children }) => {
  const { navigate } = useNavigation();

  function open() {
    onOpen?.();
    navigate(tab);
  }

  return (
    <Card aria-label={`${title}: ${summary}`} onPress={open} style={styles.card}>
      <Row>
        <Icon name={icon} size={22} tone="accent" />
        <Label bold size="large" tone="quiet" style={styles.title}>
          {title}
        </Label>
        <Icon name="chevron-forward" tone="quiet" />
      </Row>
      {children}
    </Card>
  );
};

const LONGEST_LARGE_TITLE = 18;
const NO_MEALS = 'No meals planned';

export const MealsCard = () => {
  const dispatch = useDispatch();
  const meals = useSelector((state) => selectMealsOfDay(state, selectToday(state)));
  const isLarge = useIsTablet() && meals.every(({ title }) => title.length <= LONGEST_LARGE_TITLE);
  const size = isLarge ? 'title' : 'large';
  const summary = meals.map(({ slot, title }) => `${slot}, ${title}`).join('; ');

  function showToday() {
    dispatch(returnedToToday());
    dispatch(todaysMealsRequested());
  }

  return (
    <TabCard
      tab="Meals"
      icon="restaurant"
      title="Meals"
      summary={summary || NO_MEALS}
      onOpen={showToday}
    >
      <View style={styles.meals}>
        {meals.map(({ slot, title }) => (
          <Row key={slot} wrap style={styles.meal}>
            <Label tone="quiet" style={styles.slot}>
              {slotById(slot).label}
            </Label>
            <Label bold size={size} numberOfLines={3} style={styles.mealTitle}>
              {title}
            </Label>
          </Row>
        ))}
        {meals.length === 0 && (
          <Label size="large" tone="quiet">
            {NO_MEALS}
          </Label>
        )}
      </View>
    </TabCard>
  );
};

/** More columns than this go two to a line, so that the cards below stay on screen. */
const MOST_FULL_LINES = 4;

const OwnerProgress = memo(function OwnerProgress({ owner, done, total, isHalf }) {
  const color = inkOf(owner.color, useTheme());
  return (
    <Row style={isHalf ? styles.half : styles.full}>
      {!isHalf && <Avatar person={owner} size={36} />}
      <View style={styles.figures}>
        <Row style={styles.count}>
          <Label bold size={isHalf ? 'body' : 'large'} numberOfLines={1} style={styles.name}>
            {owner.name}
          </Label>
          {isAllDone(done, total) && <Icon name="star" size={isHalf ? 14 : 18} color={color} />}
          <Label bold size={isHalf ? 'small' : 'large'} style={{ color }}>
            {progressText(done, total)}
          </Label>
        </Row>
        <ProgressBar share={done / total} color={color} />
      </View>
    </Row>
  );
});

export const RoutineCard = () => {
  const section = useSelector(selectCurrentSection);
  const allColumns = useSelector((state) => selectColumns(state, section));
  const columns = allColumns.filter(({ due }) => due.length > 0);
  const emptyText = allColumns.some(({ tasks }) => tasks.length > 0)
    ? 'Nothing today.'
    : 'No tasks yet. Tap to add some.';
  const doneCounts = useSelector(
    (state) => columns.map(({ due }) => selectDoneCount(state, due)),
    shallowEqual,
  );
  const lines = columns.map(({ owner, due }, index) => ({
    owner,
    done: doneCounts[index],
    total: due.length,
  }));
  const summary = lines.map(
    ({ owner, done, total }) => `${owner.name} ${progressText(done, total)}`,
  );
  const { label, icon } = SECTIONS.find(({ id }) => id === section);

  return (
    <TabCard
      tab="Routines"
      icon={icon}
      title={`${label} routine`}
      summary={summary.join(', ') || emptyText}
    >
      {lines.length === 0 ? (
        <Label size="large" tone="quiet">
          {emptyText}
        </Label>
      ) : (
        <Row wrap style={styles.lines}>
          {lines.map((line) => (
            <OwnerProgress key={line.owner.id} {...line} isHalf={lines.length > MOST_FULL_LINES} />
          ))}
        </Row>
      )}
    </TabCard>
  );
};

const ITEMS_SHOWN = 5;

const selectTopItems = (state) => selectOpenItems(state).slice(0, ITEMS_SHOWN);

/** Why no item is shown. "Nothing to buy" is said only of lists that were read without fault. */
function selectEmptyText(state) {
  if (selectLacksAccess(state, 'reminder')) return 'Reminders access is off';
  if (selectShoppingError(state)) return 'The lists could not be read';
  if (!selectHasListed(state)) return 'Reading the lists…';
  return selectShownList(state) ? 'Nothing to buy' : 'No list yet';
}

export const ShoppingCard = () => {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const items = useSelector(selectTopItems, shallowEqual);
  const count = useSelector((state) => selectOpenItems(state).length);
  const emptyText = useSelector(selectEmptyText);
  return (
    <TabCard
      tab="Shopping"
      icon="cart"
      title={count > ITEMS_SHOWN ? `Shopping · ${count}\u00a0to\u00a0buy` : 'Shopping'}
      summary={items.map((item) => item.title).join(', ') || emptyText}
      onOpen={() => count > 0 && dispatch(listChosen(items[0].listId))}
    >
      <View>
        {items.map(({ id, title }) => (
          <Label key={id} bold size={isTablet ? 'title' : 'large'} numberOfLines={1}>
            {title}
          </Label>
        ))}
        {count === 0 && (
          <Label size="large" tone="quiet">
            {emptyText}
          </Label>
        )}
      </View>
    </TabCard>
  );
};
const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.s },
  title: { flex: 1 },
  meals: { gap: SPACE.xs },
  meal: { alignItems: 'baseline', rowGap: 0 },
  slot: { minWidth: 72 },
  mealTitle: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  lines: { columnGap: SPACE.l },
  full: { width: '100%', gap: SPACE.m },
  half: { width: '46%' },
  figures: { flex: 1, gap: 2 },
  count: { gap: SPACE.xs },
  name: { flex: 1 },
});
