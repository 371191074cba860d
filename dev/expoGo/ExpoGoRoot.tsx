import type { ReactElement } from 'react';
import { LogBox } from 'react-native';

import { App } from '../../src/App';
import { createExpoGoServices } from './createExpoGoServices';

// @gorhom/bottom-sheet causes this harmless Reanimated warning, whose banner covers a sheet.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const services = createExpoGoServices();

export function ExpoGoRoot(): ReactElement {
  return <App services={services} />;
}
