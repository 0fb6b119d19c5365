import '@expo/metro-runtime';
import './browser/preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { DevSettings, Platform } from 'react-native';

import { App } from '@/src/App';
import { Repository } from '@/src/database/Repository';
import { createDeviceAdapters } from '@/src/device/createDeviceAdapters';
import type { DeviceAdapters } from '@/src/device/DeviceAdapters';

import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { injectFaults } from './browser/injectFaults';
import { loadSampleGarage } from './sample/loadSampleGarage';

const STORAGE_NAME = 'brimlog-dev';

async function loadSampleGarageIfEmpty(adapters: DeviceAdapters): Promise<void> {
  const repository = await Repository.open(adapters);
  try {
    const vehicles = await repository.getVehicles();
    if (vehicles.length === 0) await loadSampleGarage(repository, adapters);
  } finally {
    await repository.close();
  }
}

function setUpBrowser(): DeviceAdapters {
  const query = new URLSearchParams(window.location.search);
  const browserAdapters = createBrowserAdapters(STORAGE_NAME);
  const sampleLoad = query.has('sample') ? loadSampleGarageIfEmpty(browserAdapters) : null;
  return injectFaults(query, {
    ...browserAdapters,
    async openSqlConnection() {
      await sampleLoad;
      return browserAdapters.openSqlConnection();
    },
  });
}

function setUpPhone(): DeviceAdapters {
  const deviceAdapters = createDeviceAdapters(STORAGE_NAME);
  DevSettings.addMenuItem('Load sample garage (if empty)', async () => {
    await loadSampleGarageIfEmpty(deviceAdapters);
    DevSettings.reload();
  });
  return deviceAdapters;
}

const adapters = Platform.OS === 'web' ? setUpBrowser() : setUpPhone();

function DevRoot(): ReactElement {
  return <App adapters={adapters} />;
}

registerRootComponent(DevRoot);
