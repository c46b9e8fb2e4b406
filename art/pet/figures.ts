import type { Form } from '@kilopaw/rules';

import { body as cubBody } from './cub/body';
import { head as cubHead } from './cub/head';
import { legs as cubLegs } from './cub/legs';
import type { Figure } from './figure';
import { body as runnerBody } from './runner/body';
import { head as runnerHead } from './runner/head';
import { legs as runnerLegs } from './runner/legs';
import { body as youngsterBody } from './youngster/body';
import { head as youngsterHead } from './youngster/head';
import { legs as youngsterLegs } from './youngster/legs';

export const FIGURES: Record<Form, Figure> = {
  1: { head: cubHead, body: cubBody, legs: cubLegs },
  2: { head: youngsterHead, body: youngsterBody, legs: youngsterLegs },
  3: { head: runnerHead, body: runnerBody, legs: runnerLegs },
};
