import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270614), numRuns: 200 });

afterEach(() => setTimeZone('Europe/London'));
