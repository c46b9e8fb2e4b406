export const LIMITS = {
  bodyBytes: 16 * 1024,
  /** Holds the longest route even with every number unrounded. */
  recordingBodyBytes: 24 * 1024 * 1024,
  jsonDepth: 8,
  jsonValues: 1_500_000,
  /** Over 55 hours at one point a second. */
  routePoints: 200_000,
  accuracyMeters: 10_000,
  runMeters: 2_000_000,
  rideMeters: 40_000_000,
  activeSeconds: 30 * 24 * 3600,
  steps: 3_000_000,
  heartRate: 300,
  utcOffsetMinutes: 18 * 60,
  daysAhead: 365,
  sourceNameLength: 200,
  externalIdLength: 255,
  exportsPerMinute: 5,
} as const;
