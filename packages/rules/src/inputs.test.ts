import { petNameSchema, runTitleSchema, strideMetersSchema } from './inputs';

const complaint = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('a pet’s name', () => {
  it('is trimmed', () => {
    expect(petNameSchema.parse('\u00a0 Biscuit\n')).toBe('Biscuit');
  });

  it.each(['ビスケット', 'بسكويت', '<b>"&\'', 'x'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20)])(
    'may be %s',
    (name) => {
      expect(petNameSchema.parse(name)).toBe(name);
    },
  );

  it.each(['', '   ', '\u200b'])('cannot be blank: %j', (name) => {
    expect(complaint(petNameSchema, name)).toBe('Give your pet a name.');
  });

  it('cannot have 21 characters', () => {
    expect(complaint(petNameSchema, 'x'.repeat(21))).toBe('Use 20 characters or fewer.');
  });

  it('cannot be one letter under a thousand accents', () => {
    expect(complaint(petNameSchema, 'e' + '\u0301'.repeat(1000))).toMatch(/20 characters/);
  });

  it.each(['a\0b', 'a\nb', 'a\ud83d'])('cannot hold what is not text: %j', (name) => {
    expect(complaint(petNameSchema, name)).toMatch(/control characters/);
  });
});

it('lets a run’s title be emptied', () => {
  expect(runTitleSchema.parse('  ')).toBe('');
});

describe('a stride', () => {
  it.each([0.3, 2])('may be %d m', (meters) => {
    expect(strideMetersSchema.parse(meters)).toBe(meters);
  });

  it.each([0, 0.29, 85, null])('of %s gets the range', (meters) => {
    expect(complaint(strideMetersSchema, meters)).toBe('Enter a stride from 0.30 to 2.00 m.');
  });
});
