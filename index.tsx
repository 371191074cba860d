import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/createDeviceServices';
import { holdSplashScreen } from './src/platform/deviceSystemUi';

holdSplashScreen();
const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
