import Pager from './Pager';

const WeekPager = ({ view, children }) => (
  <Pager width={view.pageWidth} view={view}>
    {children({})}
  </Pager>
);

export default WeekPager;
