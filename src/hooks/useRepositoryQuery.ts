import { useEffect, useState } from 'react';

import type { Repository } from '@/src/database/Repository';
import { logError } from '@/src/lib/logError';
import { useRepository } from '@/src/providers/ServicesProvider';

export type QueryState<Data> =
  { status: 'loading' } | { status: 'error'; retryQuery(): void } | { status: 'ready'; data: Data };

const LOADING_STATE = { status: 'loading' } as const;

/**
 * Runs `readData` on mount and after every write, and discards superseded results.
 *
 * @param readData Must have a stable identity, such as that of a module-level function.
 */
export function useRepositoryQuery<Data, Argument extends string | null>(
  readData: (repository: Repository, argument: Argument) => Promise<Data>,
  argument: Argument,
): QueryState<Data> {
  const repository = useRepository();
  const [result, setResult] = useState<{ argument: Argument; state: QueryState<Data> }>();

  useEffect(() => {
    let latestRequestId = 0;

    async function runQuery(): Promise<void> {
      latestRequestId += 1;
      const requestId = latestRequestId;
      let state: QueryState<Data>;
      try {
        state = { status: 'ready', data: await readData(repository, argument) };
      } catch (error) {
        logError(readData.name, error);
        state = { status: 'error', retryQuery: runQuery };
      }
      if (requestId === latestRequestId) setResult({ argument, state });
    }

    void runQuery();
    const unsubscribe = repository.subscribe(runQuery);
    return () => {
      latestRequestId += 1;
      unsubscribe();
    };
  }, [repository, readData, argument]);

  return result && result.argument === argument ? result.state : LOADING_STATE;
}
