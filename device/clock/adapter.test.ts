import { createClock } from './adapter';

afterEach(() => jest.restoreAllMocks());

it.each([
  [-540, 540],
  [420, -420],
  [0, 0],
])('turns %i minutes west of UTC into %i east', (west, east) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(west);

  expect(createClock().utcOffsetMinutes(0)).toBe(east);
});
