import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createServices } from '@/lib/services/create-services';
import { Root } from '@/Root';

import { silentPushChannel } from './silent-push-channel';

const DEV_API_URL = 'http://localhost:3000';

const services = { ...createServices(DEV_API_URL), pushChannel: silentPushChannel };

registerRootComponent(() => <Root services={services} />);
