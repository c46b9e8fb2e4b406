import { registerRootComponent } from 'expo';

import { requireHttpsApiUrl } from '@/app/api-url';
import { createApp } from '@/app/create-app';
import { createRealDevice } from '@/device/real-device';

const apiUrl = requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);

// Built while this file loads: a headless start delivers fixes without mounting any component.
const { App } = createApp(createRealDevice(apiUrl));

registerRootComponent(App);
