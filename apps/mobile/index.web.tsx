import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { browserKeyboard } from '@/lib/platform/browser-keyboard';
import { createServices } from '@/lib/services/create-services';
import { registerServiceWorker } from '@/lib/updates/register-service-worker';
import { Root } from '@/Root';

// The API serves the web app, so both have one origin.
const services = { ...createServices(location.origin), keyboard: browserKeyboard };

// In the sign-in popup, this hands the redirect to the tab that opened it.
maybeCompleteAuthSession();
registerRootComponent(() => <Root services={services} />);
// Without the service worker the app still works, but needs a network to start.
registerServiceWorker(services.getDatabase).catch(() => undefined);
