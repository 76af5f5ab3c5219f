import { lruMemoize } from '@reduxjs/toolkit';
import { deviceZone } from '../../../utils/zones';
import { clockTicked } from './clockSlice';

const STRETCH_MS = 19 * 24 * 3600_000;

/** Like Hermes, works out an offset only for a stretch of time that is not among its latest 32. */
function keepOffsets() {
  const { getTimezoneOffset } = Date.prototype;
  const offsetOf = lruMemoize((stretch) => getTimezoneOffset.call(new Date(stretch * STRETCH_MS)), {
    maxSize: 32,
  });
  return jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    return offsetOf(Math.floor(this / STRETCH_MS));
  });
}

test('each tick follows a changed zone, on an engine that keeps its offsets', () => {
  const engine = keepOffsets();
  const offsets = ['UTC', 'Asia/Tokyo', 'America/Phoenix', 'Asia/Tokyo'].map((zone) => {
    setTimeZone(zone);
    return clockTicked().payload.zoneOffset;
  });
  engine.mockRestore();
  expect(offsets).toEqual([0, -540, 420, -540]);
});

test('the zone’s name is asked for again after a tick, and only then', () => {
  expect(deviceZone()).toBe('Europe/London');
  const resolved = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  resolved.mockReturnValue({ timeZone: 'Europe/Lisbon' });
  const beforeTick = deviceZone();
  clockTicked();
  const afterTick = deviceZone();
  resolved.mockRestore();
  expect([beforeTick, afterTick]).toEqual(['Europe/London', 'Europe/Lisbon']);
});
