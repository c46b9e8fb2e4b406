import { formatRunDate, formatRunTime } from './local-time';

describe('seen from Los Angeles', () => {
  const inTokyo = { startedAt: '2026-06-09T22:00:00Z', utcOffsetMinutes: 540 };

  beforeEach(() => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('a Tokyo run keeps its date', () => {
    expect(formatRunDate(inTokyo)).toBe('10 Jun 2026');
  });

  it('a Tokyo run keeps its time', () => {
    expect(formatRunTime(inTokyo)).toBe('07:00');
  });

  it('a run keeps an hour that Los Angeles skips in spring', () => {
    expect(formatRunTime({ startedAt: '2026-03-08T02:30:00Z', utcOffsetMinutes: 0 })).toBe('02:30');
  });
});
