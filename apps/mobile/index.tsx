import { registerRootComponent } from 'expo';

import { deviceAuthenticator } from '@/lib/app-lock/device-authenticator';
import { registerBackgroundTasks } from '@/lib/background/register-background-tasks';
import { startCrashReporting } from '@/lib/crash-reports/start-crash-reporting';
import { registerForegroundHandler } from '@/lib/platform/notifications/register-foreground-handler';
import { createServices } from '@/lib/services/create-services';
import { Root } from '@/Root';
import { registerHomeScreen } from '@/widgets/home-screen';

// A headless launch runs this module but renders nothing. Its tasks share `services`, and with
// that the one database connection, with the interface.
const services = registerHomeScreen({
  ...createServices(process.env.EXPO_PUBLIC_SERVER_URL),
  crashReporter: startCrashReporting(),
  authenticator: deviceAuthenticator,
});

registerForegroundHandler();
registerBackgroundTasks(services).catch(services.crashReporter?.reportError);

// Metro evaluates a module on first use, and `Root`'s must hold the splash screen before any render.
const rootElement = <Root services={services} />;
registerRootComponent(() => rootElement);
