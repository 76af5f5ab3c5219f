import fc from 'fast-check';
import { deviceZone } from '../src/utils/zones';

// React records a stack for every element that it makes, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270614), numRuns: 200 });

// In the app, the clock's next tick notices a new zone. Tests of the rules have no clock.
const setProcessZone = setTimeZone;
global.setTimeZone = (zone) => {
  setProcessZone(zone);
  deviceZone.clearCache();
};

afterEach(() => setTimeZone('Europe/London'));
