import type { AccountChanges } from '@kilopaw/rules/testing';

import type { Workout } from '@/device/health/types';

import { aPhone, type Phone } from './phone';

/** A phone at 08:00 on 1 July 2026 whose runner has turned import on and allowed access. */
export async function anImportingPhone(account?: AccountChanges) {
  const phone = await aPhone({ account });
  await phone.services.healthImport.turnOn();
  await phone.settle();
  return phone;
}

export async function checkForImports(phone: Phone) {
  await phone.services.healthImport.check();
  await phone.settle();
}

/** The workouts reach the health store together, and the phone checks it. */
export async function importWorkouts(phone: Phone, ...workouts: Partial<Workout>[]) {
  workouts.forEach((workout) => phone.standIns.health.addWorkout(workout));
  await checkForImports(phone);
}

export function importStateOf(phone: Phone) {
  return phone.services.healthImport.store.getState();
}
