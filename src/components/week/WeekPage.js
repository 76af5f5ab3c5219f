import { memo } from 'react';
import Banners from './Banners';
import DayBody from './DayBody';
import DayHeader from './DayHeader';
import EmptySlots from './EmptySlots';
import { Plate } from './Plate';
import { usePlacedDays } from './usePlacedDays';

const DayLines = memo(function DayLines({ view: { columns, theme } }) {
  return columns.map(({ left }, index) => (
    <Plate
      key={index}
      style={{ left, top: 0, bottom: 0, width: 1, backgroundColor: theme.colors.dayLine }}
    />
  ));
});

const Head = ({ week, view }) => (
  <>
    <DayLines view={view} />
    {usePlacedDays(week, view).map((placed, index) => (
      <DayHeader key={index} placed={placed} index={index} view={view} />
    ))}
    <Banners week={week} view={view} />
  </>
);

const Body = ({ week, view }) => (
  <>
    <EmptySlots week={week} view={view} />
    {usePlacedDays(week, view).map((placed, index) => (
      <DayBody key={index} placed={placed} view={view} />
    ))}
  </>
);

/** The two halves of a week: the one that stays at the top, and the one that scrolls. */
export const WeekHead = memo(Head);
export const WeekBody = memo(Body);
