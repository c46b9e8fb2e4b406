export const NEW_RUNNER = 'new';
export const SEASONED_RUNNER = 'seasoned';
