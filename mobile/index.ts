import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { registerBackgroundTask } from './lib/device/backgroundTask';
import { parseConfig, readEnvironment } from './lib/device/config';
import { createPhoneServices } from './lib/device/phoneServices';
import { runBackgroundSync } from './lib/sync/backgroundSync';

const services = createPhoneServices(parseConfig(readEnvironment()));

void preventAutoHideAsync();
registerBackgroundTask(() => runBackgroundSync(services));
registerRootComponent(() => createElement(App, { services }));
