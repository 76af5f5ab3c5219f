import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import Label from '../components/common/Label';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import MonthGrid from '../components/week/MonthGrid';
import { monthOf, weeksOfMonth } from '../domain/week/month';
import { selectToday } from '../redux/slices/clock/clockSlice';
import { selectWeekStartsOn } from '../redux/slices/settings/settings';
import { goToDay, selectShownWeek, selectWideDay } from '../redux/slices/week/weekSlice';
import { shiftMonth } from '../utils/days';
import { formatDay } from '../utils/format';

/** A month at a time, from which a tap on any day goes to its week. */
const MonthScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [month, setMonth] = useState(monthOf(useSelector(selectWideDay)));

  function choose(day) {
    dispatch(goToDay(day));
    navigation.goBack();
  }

  const arrow = (icon, label, count) => (
    <Button
      iconOnly
      repeatable
      icon={icon}
      label={label}
      onPress={() => setMonth((shown) => shiftMonth(shown, count))}
    />
  );

  return (
    <Sheet title="Go to a week" action={{ label: 'Today', onPress: () => choose(today) }}>
      <Row spread>
        {arrow('chevron-back', 'Previous month', -1)}
        <Label heading={2} size="title" aria-live="polite" style={{ flexShrink: 1 }}>
          {formatDay(month, 'MMMM yyyy')}
        </Label>
        {arrow('chevron-forward', 'Next month', 1)}
      </Row>
      <MonthGrid
        month={month}
        weeks={weeksOfMonth(month, useSelector(selectWeekStartsOn))}
        today={today}
        shownWeek={useSelector(selectShownWeek)}
        onChoose={choose}
      />
    </Sheet>
  );
};

export default MonthScreen;
