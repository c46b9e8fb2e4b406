import { COAT_CODES, COATS, rollCoat } from './coats';

function rollWith(percent, pick = 0) {
  const numbers = [percent, pick];
  return rollCoat(() => numbers.shift());
}

describe('rollCoat', () => {
  it.each([
    ['common', 60],
    ['uncommon', 30],
    ['rare', 10],
  ])('gives a %s coat on %i rolls of 100', (tier, count) => {
    const coats = Array.from({ length: 100 }, (_, percent) => rollWith(percent));

    expect(coats.filter((coat) => COATS[coat].tier === tier)).toHaveLength(count);
  });

  it('gives each coat of a tier one pick', () => {
    const picks = [0, 1, 2, 3];
    const uncommon = picks.map((pick) => rollWith(60, pick));
    const rare = picks.map((pick) => rollWith(90, pick));

    expect([rollWith(0), ...uncommon, ...rare]).toEqual(COAT_CODES);
  });
});
