import { registerRootComponent } from 'expo';

import { createServices } from '@/lib/services/create-services';
import { Root } from '@/Root';

const services = createServices(process.env.EXPO_PUBLIC_SERVER_URL);

registerRootComponent(() => <Root services={services} />);
