import { parseDecimal } from './parse-decimal';

it.each(['0.85', '0,85', ' .85 ', '0, 85', '\u00a00.850', '０．８５', '٠٫٨٥', '۰٫۸۵', '०.८५'])(
  'reads %j as 0.85',
  (text) => {
    expect(parseDecimal(text)).toBe(0.85);
  },
);

it.each(['', 'long', '1.2.3', '1 2', '-1', '1e3', '0x10'])('reads no number in %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
