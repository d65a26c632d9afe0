import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createServices } from '@/lib/services/create-services';
import { Root } from '@/Root';

// The API serves the web app, so both have one origin.
const services = createServices(location.origin);

registerRootComponent(() => <Root services={services} />);
