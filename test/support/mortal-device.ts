import type { StandIns } from '@/dev/stand-ins';

/** The device as one life of the app sees it. After `kill`, nothing that life does gets out. */
export function mortalDevice(standIns: StandIns) {
  let isAlive = true;

  function whileAlive(member: unknown) {
    if (typeof member !== 'function') return member;
    return (...args: unknown[]) => (isAlive ? member(...args) : new Promise(() => {}));
  }

  const { apiUrl, clock, lifecycle, system, ...parts } = standIns;
  const mortalParts = Object.entries(parts).map(([name, part]) => [
    name,
    new Proxy(part, { get: (target, key) => whileAlive(target[key]) }),
  ]);

  return {
    device: { apiUrl, clock, lifecycle, system, ...Object.fromEntries(mortalParts) } as StandIns,
    kill() {
      isAlive = false;
      const { location, network, steps, watchLink } = standIns;
      [lifecycle, location, network, steps, watchLink].forEach((part) => part.dropListeners());
    },
  };
}
