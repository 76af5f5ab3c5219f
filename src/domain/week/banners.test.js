import fc from 'fast-check';
import { anyEvents } from '../../../test/weekRules';
import { daysFrom } from '../../utils/days';
import { agendaOf } from '../calendar/events';
import { layoutBanners } from './banners';
import { isBanner } from './dayLayout';

const WEEK = '2027-06-14';

test('on each day every banner shows or is counted, and none covers another', () => {
  fc.assert(
    fc.property(anyEvents('2027-06-16', 9000, 12, 4000), (events) => {
      const { banners, counts, rows } = layoutBanners(agendaOf(events, WEEK, 7));
      daysFrom(WEEK, 7).forEach((day, index) => {
        const here = [...banners, ...counts].filter(
          (one) => one.first <= index && index <= one.last,
        );
        expect(new Set(here.flatMap((one) => one.event ?? one.events))).toEqual(
          new Set(agendaOf(events, day, 1).events.filter(isBanner)),
        );
        expect(new Set(here.map(({ row }) => row).filter((row) => row < rows)).size).toBe(
          here.length,
        );
      });
      expect(rows).toBeLessThanOrEqual(3);
    }),
  );
});
