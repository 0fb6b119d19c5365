import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/src/App';

import { openTestRepository } from './openTestRepository';
import { advanceTime } from './userActions';
import { createFakeAdapters } from '../fakes/fakeAdapters';

/** Renders the whole app on fake timers and waits for its first screen. */
export async function mountApp(adapters) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  AppState.addEventListener.mockClear();
  const view = render(<App adapters={adapters} />);
  await advanceTime();
  return view;
}

/**
 * Stores `records`, then mounts the app. Without `records` the garage is empty; with them it also
 * has the default vehicle. The returned `repository` reads the same database as the app.
 */
export async function renderApp(records, adapters = createFakeAdapters()) {
  const { repository } = await openTestRepository(records, adapters);
  const { unmount } = await mountApp(adapters);

  function relaunchApp() {
    unmount();
    return renderApp(undefined, adapters);
  }

  return { adapters, repository, relaunchApp };
}

/** Sends the `active` state to the AppState listeners of the mounted app. */
export async function returnToForeground() {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
}
