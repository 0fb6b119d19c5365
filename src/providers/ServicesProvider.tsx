import { createContext, type ReactElement, type ReactNode, useEffect } from 'react';

import type { Repository } from '@/src/database/Repository';
import type { DeviceAdapters } from '@/src/device/DeviceAdapters';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { logError } from '@/src/lib/logError';
import { loadSettings } from '@/src/stores/settingsStore';

type Services = { adapters: DeviceAdapters; repository: Repository };
type Props = Services & { children: ReactNode };

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ adapters, repository, children }: Props): ReactElement {
  useEffect(
    () =>
      repository.subscribe(() => {
        loadSettings(repository).catch((error: unknown) => logError('loadSettings', error));
      }),
    [repository],
  );

  return <ServicesContext value={{ adapters, repository }}>{children}</ServicesContext>;
}

export function useAdapters(): DeviceAdapters {
  return useRequiredContext(ServicesContext, 'ServicesProvider').adapters;
}

export function useRepository(): Repository {
  return useRequiredContext(ServicesContext, 'ServicesProvider').repository;
}
