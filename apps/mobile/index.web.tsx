import '@expo/metro-runtime';

import { createServices } from '@/lib/services/create-services';
import { registerServiceWorker } from '@/lib/updates/register-service-worker';
import { startBrowserApp } from '@/start-browser-app';

// The API serves the web app, so both have one origin.
const services = createServices(location.origin);

startBrowserApp(services);
// Without the service worker the app still works, but needs a network to start.
registerServiceWorker(services.getDatabase).catch(() => undefined);
