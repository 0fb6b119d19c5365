import type { RouteProp } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { VehicleTabParams } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { AddRecordPill } from '../components/AddRecordPill';
import { EmptyLog } from '../components/EmptyLog';
import { LogList } from '../components/LogList';
import { type LogCriteria, LogToolbar } from '../components/LogToolbar';
import { filterRecords } from '../logFilters';
import { buildLogRows, type LogRow } from '../logRows';
import { buildSearchIndex, searchRecords } from '../logSearch';

type Props = { route: RouteProp<VehicleTabParams, 'Log'> };

const DEFAULT_CRITERIA: LogCriteria = { filter: 'all', query: null };
const ENTERING_ANIMATION = FadeIn.duration(160);

function useLogRows({ filter, query }: LogCriteria): LogRow[] {
  const { records } = useVehicleLog();
  const isSearching = query !== null;
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(records) : []),
    [isSearching, records],
  );
  return buildLogRows(filterRecords(query ? searchRecords(searchIndex, query) : records, filter));
}

export function LogScreen({ route }: Props): ReactElement {
  const savedEntryId = route.params?.savedEntryId;
  const { records } = useVehicleLog();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [previousEntryId, setPreviousEntryId] = useState(savedEntryId);
  const listRef = useRef<FlashListRef<LogRow>>(null);
  const rows = useLogRows(criteria);

  // A chip, a search or the scroll position could hide the entry that was just saved.
  if (savedEntryId !== previousEntryId) {
    setPreviousEntryId(savedEntryId);
    setCriteria(DEFAULT_CRITERIA);
  }
  const scrollToSavedEntry = useEffectEvent(() => {
    const index = rows.findIndex((row) => row.kind !== 'month' && row.entry.id === savedEntryId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (savedEntryId !== undefined) scrollToSavedEntry();
  }, [savedEntryId]);

  function changeCriteria(nextCriteria: LogCriteria): void {
    listRef.current?.scrollToTop({ animated: false });
    setCriteria(nextCriteria);
  }

  return (
    <View className="flex-1 bg-surface">
      {records.length > 0 && <LogToolbar criteria={criteria} onChange={changeCriteria} />}
      {rows.length === 0 ? (
        <EmptyLog query={criteria.query} onShowAll={() => setCriteria(DEFAULT_CRITERIA)} />
      ) : (
        <Animated.View entering={ENTERING_ANIMATION} style={{ flex: 1 }}>
          <LogList ref={listRef} rows={rows} savedEntryId={savedEntryId} />
        </Animated.View>
      )}
      <AddRecordPill />
    </View>
  );
}
