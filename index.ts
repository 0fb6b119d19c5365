import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/src/App';
import { createDeviceAdapters } from '@/src/device/createDeviceAdapters';

// The name of the database and of the photo directory on users' phones. It must never change.
const STORAGE_NAME = 'brimlog';

const adapters = createDeviceAdapters(STORAGE_NAME);

function Root(): ReactElement {
  return createElement(App, { adapters });
}

registerRootComponent(Root);
