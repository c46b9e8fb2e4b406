import type { Steps } from './types';

export function createSteps(): Steps;
