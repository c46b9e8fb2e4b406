import { createApi } from '@kilopaw/api-client';
import { QueryClient } from '@tanstack/react-query';

import type { Device } from '@/device/types';
import { createAccount } from '@/features/account/store/account';
import { createAuth } from '@/features/auth/store/auth';
import { createHealthImport } from '@/features/health-import/store/health-import';
import { createAppearance } from '@/features/profile/store/appearance';
import { createRecorder } from '@/features/recording/store/recorder';
import { createSync } from '@/features/sync/store/sync';
import { createWatch } from '@/features/watch/store/watch';
import type { Services } from '@/hooks/use-services';

declare module '@/hooks/use-services' {
  interface Services {
    queryClient: QueryClient;
  }
}

/** Everything that must work with no screen mounted. None of it imports React Native. */
export function createServices(device: Device): Services {
  const queryClient = new QueryClient({
    // With no network, an action should fail and say so. By default it would wait in silence.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
  const api = createApi({
    baseUrl: device.apiUrl,
    fetch: device.network.fetch,
    tokens: device.tokenStore,
    onSessionExpired: () => auth.expire(),
  });
  const auth = createAuth({ device, api });
  const sync = createSync({ device, api, auth, queryClient });
  const account = createAccount(sync);
  const recorder = createRecorder({ device, sync, account });
  const healthImport = createHealthImport({ device, sync, account });
  const watch = createWatch({ device, sync, account, recorder });
  const appearance = createAppearance(device.storage);

  return { device, queryClient, auth, sync, account, recorder, healthImport, watch, appearance };
}
