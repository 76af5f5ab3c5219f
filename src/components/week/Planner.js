// The parts of the planner, which has a row a day and a column a member, like a paper calendar.
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { fillsDay } from '../../domain/calendar/eventText';
import { companionsOf } from '../../domain/family/company';
import { EVERYONE } from '../../domain/family/members';
import { cellsOfDay } from '../../domain/week/listRows';
import { describeMeal } from '../../domain/week/spoken';
import { fillColor, sharedStyle, textColor, themedStyles, useTheme } from '../../hooks/useTheme';
import { inkOf, lineOf, tintOf } from '../../utils/color';
import { textWidth } from '../../utils/fitText';
import { formatShortDay, formatShortTime } from '../../utils/format';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';
import ConflictBadge from './ConflictBadge';
import { describeInFull } from './EventRow';
import Faces, { MOST_FACES } from './Faces';
import MoreRow from './MoreRow';

/** In points, before the view's `zoom`. */
const SIZES = { title: 14, time: 12, line: 18, face: 18, head: 18, headFace: 30 };
const HEAD_HEIGHT = 46;

const CELL_PADDING = 3;
const ENTRY_PADDING = { left: 6, right: 3 };

/** In a narrower column every title has a line of its own, under its time. */
const NARROWEST_INLINE = 150;

const textStyle = sharedStyle((size, { zoom }) => ({
  fontSize: size * zoom,
  lineHeight: SIZES.line * zoom,
}));

export const headHeight = ({ zoom, fontScale }) =>
  HEAD_HEIGHT * zoom * Math.max(1, fontScale * 0.75);

/** The members' names, which stay in place above all weeks. */
export const PlannerHeads = ({ view }) => {
  const styles = useStyles();
  const theme = useTheme();
  const { members, columnWidth, zoom } = view;
  const size = columnWidth < NARROWEST_INLINE ? 0.85 : zoom;
  return (
    <View style={[styles.heads, { height: headHeight(view), paddingLeft: view.labelWidth }]}>
      {[...members, EVERYONE].map((person) => (
        <View
          key={person.id}
          testID="column-head"
          accessible
          role="heading"
          aria-level={2}
          aria-label={person.name}
          style={[
            styles.head,
            { width: columnWidth - 2 * CELL_PADDING, borderColor: lineOf(person.color, theme) },
          ]}
        >
          <Avatar person={person} size={Math.round(SIZES.headFace * size)} />
          <Label
            bold
            numberOfLines={1}
            style={[
              styles.name,
              { fontSize: SIZES.head * size, color: inkOf(person.color, theme) },
            ]}
          >
            {person.name}
          </Label>
        </View>
      ))}
    </View>
  );
};

/** When an event starts, or ends if it began on an earlier day. Nothing if it fills the day. */
function leadingTime(event, agenda, hour12) {
  if (fillsDay(event, agenda)) return null;
  return event.start < agenda.start
    ? `Until ${formatShortTime(event.end, hour12)}`
    : formatShortTime(event.start, hour12);
}

/** Whether each word of the title has room between the time and the marks. */
function fitsInline(title, time, markCount, { columnWidth, zoom, fontScale }) {
  const scale = zoom * fontScale;
  if (columnWidth < NARROWEST_INLINE * scale) return time === null && markCount === 0;
  const padding = 2 * CELL_PADDING + ENTRY_PADDING.left + ENTRY_PADDING.right + SPACE.xs;
  const beside = textWidth(time ?? '', SIZES.time * scale) + markCount * (SIZES.face * zoom + 2);
  const room = columnWidth - padding - beside;
  return title.split(/\s+/).every((word) => textWidth(word, SIZES.title * scale) <= room);
}

const EventEntry = ({ row: { event, hasConflict, isSpoken }, agenda, person, view }) => {
  const styles = useStyles();
  const theme = useTheme();
  const { members, hour12 } = view;
  const time = leadingTime(event, agenda, hour12);
  const companions = companionsOf(event, person, members);
  const markCount = Math.min(companions.length, MOST_FACES) + Number(hasConflict);
  const isInline = fitsInline(event.title, time, markCount, view);
  const faceSize = Math.round(SIZES.face * view.zoom);

  const title = (
    <Label
      bold
      tone={time ? 'text' : 'onFill'}
      numberOfLines={6}
      style={[textStyle(SIZES.title, view), isInline ? styles.inline : styles.ownLine]}
    >
      {event.title}
    </Label>
  );

  return (
    <Tap
      testID="event-row"
      aria-label={describeInFull(event, members, hour12)}
      aria-hidden={!isSpoken || undefined}
      tabIndex={isSpoken ? 0 : -1}
      onPress={() => view.actions.openEvent(event)}
      style={[
        styles.entry,
        !isInline && styles.stacked,
        fillColor(time ? tintOf(person.color, theme) : person.color),
      ]}
    >
      {time && (
        <Label
          bold
          style={[
            textStyle(SIZES.time, view),
            isInline ? styles.time : styles.timeAbove,
            textColor(inkOf(person.color, theme)),
          ]}
        >
          {time}
        </Label>
      )}
      {(isInline || !time) && title}
      <Faces people={companions} size={faceSize} />
      {hasConflict && <ConflictBadge size={faceSize} style={styles.badge} />}
      {!isInline && time && title}
    </Tap>
  );
};

const MealEntry = ({ meal, day, view }) => {
  const styles = useStyles();
  return (
    <Tap
      testID="meal-row"
      aria-label={describeMeal(meal, formatShortDay(day), view.hour12)}
      onPress={() => view.actions.openMeal(day, meal.slot)}
      style={styles.meal}
    >
      <Label tone="quiet" numberOfLines={3} style={textStyle(SIZES.title, view)}>
        <Icon name="restaurant" size={SIZES.time * view.zoom} tone="quiet" /> {meal.title}
      </Label>
    </Tap>
  );
};

/** A day's cells. Keyboards and screen readers add an event with the toolbar's button. */
export const PlannerCells = ({ agenda, view }) => {
  const styles = useStyles();
  return cellsOfDay(agenda, view.members).map(({ person, rows, counted }) => (
    <View
      key={person.id}
      style={[styles.cell, person === EVERYONE ? styles.inline : { width: view.columnWidth }]}
    >
      <Tap
        testID="planner-cell"
        role="none"
        aria-hidden
        tabIndex={-1}
        onPress={() => view.actions.addEvent(agenda.day, undefined, person)}
        style={styles.freeSpace}
      >
        {({ pressed }) => pressed && <View style={styles.pressedSpace} />}
      </Tap>
      {rows.map((row) =>
        row.meal ? (
          <MealEntry key={row.key} meal={row.meal} day={agenda.day} view={view} />
        ) : (
          <EventEntry key={row.key} {...{ row, agenda, person, view }} />
        ),
      )}
      {counted.length > 0 && (
        <MoreRow
          counted={counted}
          day={agenda.day}
          person={person}
          onPress={() => view.actions.openDay(agenda.day, person)}
          style={styles.meal}
        />
      )}
    </View>
  ));
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    heads: { flexDirection: 'row' },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      marginHorizontal: CELL_PADDING,
      borderBottomWidth: 3,
    },
    name: { flexShrink: 1 },
    cell: {
      gap: 2,
      padding: CELL_PADDING,
      paddingLeft: CELL_PADDING - 1,
      borderLeftWidth: 1,
      borderColor: colors.line,
    },
    freeSpace: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
    pressedSpace: { flex: 1, backgroundColor: colors.accentSoft },
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: ENTRY_PADDING.left,
      paddingRight: ENTRY_PADDING.right,
      paddingVertical: 2,
      borderRadius: RADIUS.small,
    },
    stacked: { flexWrap: 'wrap' },
    time: { alignSelf: 'flex-start', marginRight: SPACE.xs },
    timeAbove: { flexGrow: 1 },
    inline: { flex: 1, minWidth: 0 },
    ownLine: { width: '100%' },
    badge: { marginLeft: 2 },
    meal: { paddingHorizontal: ENTRY_PADDING.left, paddingVertical: 1 },
  }),
);
