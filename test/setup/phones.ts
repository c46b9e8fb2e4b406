import { openPhones } from '../support/open-phones';

// A phone left running would go on retrying its uploads during later tests.
afterEach(() => {
  openPhones.forEach((phone) => phone.kill());
  openPhones.clear();
});
