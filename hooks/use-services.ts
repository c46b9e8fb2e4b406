import { createContext, use } from 'react';

import type { Device } from '@/device/types';

/**
 * What `createApp` builds and hands to the screens. Each feature declares its own member beside
 * its hook, which keeps this file from importing any feature.
 */
export interface Services {
  device: Device;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the providers that createApp mounts.');
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
