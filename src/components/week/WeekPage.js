import { memo } from 'react';
import Banners from './Banners';
import DayBody from './DayBody';
import DayGround from './DayGround';
import DayHeader from './DayHeader';
import EmptySlots from './EmptySlots';
import { usePlacedWeek } from './usePlacedWeek';

const Head = ({ week, view }) => {
  const { columns, days } = usePlacedWeek(week, view);
  const hasHeads = view.hasColumns && !view.chosen && columns.some((column) => column.isWide);
  return (
    <>
      {days.map(({ agenda, column, form, lanes }, index) => (
        <DayHeader
          key={index}
          day={agenda.day}
          isToday={agenda.isToday}
          column={column}
          lanes={hasHeads && form === 'blocks' ? lanes : []}
          index={index}
          leavesRoomForHeads={hasHeads}
          view={view}
        />
      ))}
      <Banners week={week} columns={columns} view={view} />
    </>
  );
};

const Body = ({ week, view }) => {
  const { days } = usePlacedWeek(week, view);
  return (
    <>
      {days.map((placed, index) => (
        <DayGround key={index} placed={placed} />
      ))}
      <EmptySlots days={days} view={view} />
      {days.map((placed, index) => (
        <DayBody key={index} placed={placed} view={view} />
      ))}
    </>
  );
};

/** The two halves of a week: the one that stays at the top, and the one that scrolls. */
export const WeekHead = memo(Head);
export const WeekBody = memo(Body);
