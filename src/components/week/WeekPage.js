import { memo } from 'react';
import { daysFrom } from '../../utils/days';
import Banners from './Banners';
import DayBody from './DayBody';
import DayHeader from './DayHeader';
import { Plate } from './Plate';

const Head = ({ week, view }) => (
  <>
    {view.columns.map(({ left }, index) => (
      <Plate
        key={index}
        style={{ left, top: 0, bottom: 0, width: 1, backgroundColor: view.theme.colors.dayLine }}
      />
    ))}
    {daysFrom(week, 7).map((day, index) => (
      <DayHeader key={index} day={day} index={index} view={view} />
    ))}
    <Banners week={week} view={view} />
  </>
);

const Body = ({ week, view }) =>
  daysFrom(week, 7).map((day, index) => (
    <DayBody key={index} day={day} index={index} view={view} />
  ));

/** The two halves of a week: the one that stays at the top, and the one that scrolls. */
export const WeekHead = memo(Head);
export const WeekBody = memo(Body);
