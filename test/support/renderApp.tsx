import { render } from '@testing-library/react-native';

import { App } from '@/src/App';

import { openTestRepository } from './openTestRepository';
import { advanceTime } from './userActions';
import { createFakeAdapters } from '../fakes/fakeAdapters';

/**
 * Renders the whole app on fake timers and waits for its first screen. Without `records` the garage
 * is empty; with them it also has the default vehicle. The returned `repository` reads the same
 * database as the app.
 */
export async function renderApp(records, adapters = createFakeAdapters()) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const { repository } = await openTestRepository(records, adapters);
  const { unmount } = render(<App adapters={adapters} />);
  await advanceTime();

  function relaunchApp() {
    unmount();
    return renderApp(undefined, adapters);
  }

  return { adapters, repository, relaunchApp };
}
