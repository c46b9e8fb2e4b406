import type { Form } from '@kilopaw/rules';

import { body as cubBody } from './cub/body';
import { head as cubHead } from './cub/head';
import { legs as cubLegs } from './cub/legs';
import type { Figure } from './figure';

export const FIGURES: Record<Form, Figure> = {
  1: { head: cubHead, body: cubBody, legs: cubLegs },
  2: { head: cubHead, body: cubBody, legs: cubLegs },
  3: { head: cubHead, body: cubBody, legs: cubLegs },
};
