import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { keepForOffline } from './src/platform/offline';

registerRootComponent(App);
keepForOffline();
