import fc from 'fast-check';
import { anyEvents, eventAt, viewWith } from '../../../test/weekRules';
import { daysFrom } from '../../utils/days';
import { agendaOf } from '../calendar/events';
import { layoutBanners, placeBanner } from './banners';
import { dayColumns } from './columns';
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

describe('a banner for one child', () => {
  const event = eventAt(0, 0, { title: 'Science museum trip', memberIds: ['c'] });

  function shown(screen, day, row = 0) {
    const choices = { textScale: 1, todayIndex: 2, widenedIndex: null, ...screen };
    const sizes = { headerHeight: 56, bannerHeight: 25, columns: dayColumns(choices) };
    const view = viewWith({ isTablet: screen.pageWidth > 700, ...sizes });
    const { avatars, title } = placeBanner({ event, first: day, last: day, row }, view);
    return [avatars.map(({ name }) => name), title?.text, title?.lines, title?.isWhole];
  }

  test('names the child where it has room', () => {
    expect(shown({ pageWidth: 1112 }, 2)).toEqual([[], 'Science museum trip · Cleo', 1, undefined]);
  });

  test.each([{ pageWidth: 1112 }, { pageWidth: 752, isUpright: true }])(
    'on a captioned day has the child’s avatar, and wraps in the top row (%j)',
    (screen) => {
      expect(shown(screen, 0)).toEqual([['Cleo'], event.title, 2, true]);
      expect(shown(screen, 0, 1)).toEqual([['Cleo'], event.title, 1, false]);
    },
  );

  test('on a slim day is the avatar alone', () => {
    expect(shown({ pageWidth: 340, isUpright: true }, 0)).toEqual([
      ['Cleo'],
      undefined,
      undefined,
      undefined,
    ]);
  });
});
