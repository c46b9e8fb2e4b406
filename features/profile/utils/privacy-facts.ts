type PrivacyFact = { label: string; description: string };

// Keep these in step with backend/src/db/tables and docs/privacy.md.

export const ON_THE_SERVER: PrivacyFact[] = [
  {
    label: 'Your account',
    description:
      'Who you sign in with, the id they give you, your email address if they share it, and when you joined. For each signed-in phone, a scrambled token and when it was last renewed.',
  },
  {
    label: 'Your runs',
    description:
      'Start, end, time zone, duration, distance, title, and the device or app that recorded each. Steps and stride indoors, average heart rate from a watch, and any distance left out as a ride.',
  },
  {
    label: 'Your routes',
    description:
      'The positions and times along each outdoor run that you record with Kilopaw. Location is used only for recording a run.',
  },
  {
    label: 'Your pets and choices',
    description:
      'Each pet’s name, coat, form, adoption and items, when it was your active pet, and your units, stride and import setting.',
  },
];

export const FROM_HEALTH: PrivacyFact[] = [
  {
    label: 'Read only with import on',
    description:
      'Kilopaw reads workouts and distance from Apple Health or Health Connect, so that runs from other apps grow your pet. They are used for nothing else.',
  },
  {
    label: 'Only runs are kept',
    description:
      'An imported run’s times, distance, source app, workout id and whether it was indoors go to your account. Other workouts, and runs typed in by hand, never leave your phone.',
  },
  {
    label: 'On your watch',
    description:
      'Kilopaw’s watch app reads heart rate, steps and distance during a run. On Apple Watch it also saves the run, without its route, to Apple Health, where it stays until you remove it there.',
  },
];

export const ON_THE_PHONE: PrivacyFact[] = [
  {
    label: 'A copy for running offline',
    description:
      'Your sign-in and a copy of your account, until you sign out. A run in progress, and runs waiting to upload, until they have synced.',
  },
  {
    label: 'Never sent to the server',
    description:
      'Your theme, spoken cues, auto-pause, whether your watch joins phone runs, and when imports were last checked.',
  },
  {
    label: 'Shared with your watch',
    description:
      'Your account’s id, your pet’s name and look, and your units and stride, until you sign out.',
  },
  {
    label: 'Between watch and phone',
    description:
      'Out of Bluetooth range, a Wear OS watch can send a run, with its route, through Google Play services.',
  },
];

export const YOUR_SAY: PrivacyFact[] = [
  {
    label: 'Take it with you',
    description: 'Export everything from Profile, or share one run as GPX.',
  },
  {
    label: 'Delete a run',
    description:
      'Its figures and route are erased. Only its random id stays, so that it cannot come back. Imported runs can be hidden, and are erased with the account.',
  },
  {
    label: 'Delete your account',
    description:
      'Everything about you is erased at once from the server’s database. The phone you do it on keeps only the account’s random id.',
  },
];
