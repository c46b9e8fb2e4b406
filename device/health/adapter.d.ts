import type { HealthSource } from './types';

export function createHealth(): HealthSource;
