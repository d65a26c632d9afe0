import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { browserKeyboard } from '@/lib/platform/browser-keyboard';
import { createServices } from '@/lib/services/create-services';
import { Root } from '@/Root';

import { silentPushChannel } from './silent-push-channel';

const DEV_API_URL = 'http://localhost:3000';

const services = {
  ...createServices(DEV_API_URL),
  keyboard: browserKeyboard,
  pushChannel: silentPushChannel,
};

registerRootComponent(() => <Root services={services} />);
