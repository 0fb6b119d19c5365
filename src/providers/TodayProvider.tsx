import { createContext, type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { convertToLocalDate, type LocalDate } from '@/src/domain/localDate';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

import { useAdapters } from './ServicesProvider';

type Props = { children: ReactNode };

const CLOCK_POLL_INTERVAL_MS = 60_000;

const TodayContext = createContext<LocalDate | null>(null);

/** Covers a return to the foreground, and midnight passing while the app is open. */
function subscribeToClock(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  const intervalId = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(intervalId);
  };
}

export function TodayProvider({ children }: Props): ReactElement {
  const { getCurrentTime } = useAdapters();
  const today = useSyncExternalStore(subscribeToClock, () => convertToLocalDate(getCurrentTime()));
  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
