import { describePet } from './describe-pet';

describe('describePet', () => {
  it('names the form and the coat', () => {
    expect(describePet('Biscuit', { form: 1, coat: 'ember' })).toBe(
      'Biscuit, a cub with Ember fur',
    );
  });

  it('names what the pet wears', () => {
    const look = {
      form: 3,
      coat: 'snow',
      satchel: 'satchel-post',
      flower: 'flower-daisy',
    } as const;

    expect(describePet('Biscuit', look)).toContain('wearing a post satchel and a daisy');
  });
});
