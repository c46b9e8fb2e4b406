import type { Gains } from '@kilopaw/rules';

export function formChangesIn({ pets }: Gains): Gains['pets'] {
  return pets.filter(({ before, after }) => after.form > before.form);
}
