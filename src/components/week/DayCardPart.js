import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { formatDay } from '../../utils/format';
import Label from '../common/Label';
import DayRow from './DayRow';

export const CARD_PADDING = 14;

const Heading = ({ agenda: { day, isToday }, isEmpty }) => (
  <>
    <Label heading={2} size="large" tone={isToday ? 'accent' : 'text'} numberOfLines={1}>
      {formatDay(day, isToday ? "EEEE d · 'Today'" : 'EEEE d')}
    </Label>
    {isEmpty && (
      <Label size="small" tone="quiet" numberOfLines={1}>
        Nothing planned
      </Label>
    )}
  </>
);

/** One of `rowsOfWeek`. A day's heading, entries and foot together look like one card. */
const DayCardPart = ({ row, isRead, actions }) => {
  const styles = useStyles();
  if (row.kind === 'foot')
    return <View style={[styles.part, styles.foot, { height: row.height - SPACE.s }]} />;
  return (
    <View style={[styles.part, styles[row.kind], { minHeight: row.height }]}>
      {row.kind === 'heading' ? (
        <Heading agenda={row.agenda} isEmpty={row.isEmpty && isRead} />
      ) : (
        <DayRow row={row} actions={actions} />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    part: { paddingHorizontal: CARD_PADDING, backgroundColor: colors.card },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACE.s,
      paddingTop: SPACE.m,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    foot: {
      marginBottom: SPACE.s,
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      borderColor: colors.line,
    },
  }),
);

export default memo(DayCardPart);
