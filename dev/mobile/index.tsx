import '@expo/metro-runtime';

import { createServices } from '@/lib/services/create-services';
import { startBrowserApp } from '@/start-browser-app';

import { silentPushChannel } from './silent-push-channel';
import { API_URL } from '../api/addresses';

startBrowserApp({ ...createServices(API_URL), pushChannel: silentPushChannel });
