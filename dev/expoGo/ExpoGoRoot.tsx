import type { ReactElement } from 'react';

import { App } from '../../src/App';
import { createExpoGoServices } from './createExpoGoServices';

const services = createExpoGoServices();

export function ExpoGoRoot(): ReactElement {
  return <App services={services} />;
}
