import { type ReactElement, useEffect, useState } from 'react';

import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { createBrowserServices } from './createBrowserServices';
import { fillReactNativeWebGaps } from './fillReactNativeWebGaps';
import { MAX_PHONE_WIDTH, PhoneFrame } from './PhoneFrame';
import { parsePreviewOptions } from './previewOptions';
import { simulateFontScale } from './simulateFontScale';

async function startPreview(): Promise<Services> {
  const options = parsePreviewOptions(location.search);
  fillReactNativeWebGaps();
  if (options.fontScale !== 1) simulateFontScale(options.fontScale);
  const services = await createBrowserServices(options);
  // Screenshot scenarios and browser tests steer the stand-ins through this global.
  window.keeperServices = services;
  return services;
}

function Preview(): ReactElement | null {
  const [content, setContent] = useState<ReactElement | null>(null);
  useEffect(() => {
    startPreview().then(
      (services) => setContent(<App services={services} />),
      (error: unknown) => setContent(<p role="alert">{String(error)}</p>),
    );
  }, []);
  return content;
}

export function BrowserRoot(): ReactElement {
  return window.innerWidth > MAX_PHONE_WIDTH ? <PhoneFrame /> : <Preview />;
}
