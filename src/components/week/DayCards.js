import { memo } from 'react';
import DayBody from './DayBody';
import DayGround from './DayGround';

const DayCards = ({ day, view }) => (
  <>
    <DayGround placed={day} />
    <DayBody placed={day} view={view} />
  </>
);

export default memo(DayCards);
