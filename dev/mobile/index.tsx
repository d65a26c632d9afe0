import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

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

// In the sign-in popup, this hands the redirect to the tab that opened it.
maybeCompleteAuthSession();
registerRootComponent(() => <Root services={services} />);
