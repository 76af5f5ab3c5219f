import { memo } from 'react';
import Banners from './Banners';
import DayHeader from './DayHeader';
import { usePlacedWeek } from './usePlacedWeek';

/** A week's dates, the heads of the wide day's columns, and the banners. */
const WeekHead = ({ week, view }) => {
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

export default memo(WeekHead);
