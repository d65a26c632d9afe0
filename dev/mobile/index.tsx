import '@expo/metro-runtime';

import { createServices } from '@/lib/services/create-services';
import { startBrowserApp } from '@/start-browser-app';

import { silentPushChannel } from './silent-push-channel';

const DEV_API_URL = 'http://localhost:3000';

startBrowserApp({ ...createServices(DEV_API_URL), pushChannel: silentPushChannel });
