import type { ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { Chip } from '@/src/components/common/Chip';
import { ChipScroller } from '@/src/components/common/ChipScroller';
import { Icon } from '@/src/components/common/Icon';
import { IconButton } from '@/src/components/common/IconButton';
import { MAX_FONT_SCALE } from '@/src/constants/layout';
import { getFuelWording } from '@/src/constants/wording';
import { SERVICE_TYPE_LABELS } from '@/src/domain/serviceTypes';
import { useThemeColors } from '@/src/hooks/useThemeColors';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { getLogFilters, type LogFilter } from '../logFilters';

/** `query` is null while the search field is closed. */
export type LogCriteria = { filter: LogFilter; query: string | null };

type Props = { criteria: LogCriteria; onChange(criteria: LogCriteria): void };

export function LogToolbar({ criteria, onChange }: Props): ReactElement {
  const colors = useThemeColors();
  const { vehicle, serviceEntries } = useVehicleLog();
  const labels = {
    all: 'All',
    fuel: getFuelWording(vehicle.fuelUnit).category,
    ...SERVICE_TYPE_LABELS,
  };

  return (
    <View className="bg-surface pb-2">
      {criteria.query !== null && (
        <View className="mx-4 mb-1 flex-row items-center gap-2 rounded-full bg-surface-muted pl-3.5">
          <Icon name="search" size={18} color="text-secondary" />
          <TextInput
            aria-label="Search records"
            placeholder="Title, shop, station or note"
            placeholderTextColor={colors['text-secondary']}
            value={criteria.query}
            onChangeText={(query) => onChange({ ...criteria, query })}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            className="min-h-11 min-w-0 flex-1 p-0 font-regular text-[16px] text-text outline-none"
          />
          <IconButton
            icon="close"
            label="Close search"
            size={20}
            color="text-secondary"
            onPress={() => onChange({ ...criteria, query: null })}
          />
        </View>
      )}
      <ChipScroller>
        {criteria.query === null && (
          <Pressable
            role="button"
            aria-label="Search"
            onPress={() => onChange({ ...criteria, query: '' })}
            className="-mx-1 p-1 active:opacity-70"
          >
            <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-muted">
              <Icon name="search" size={18} />
            </View>
          </Pressable>
        )}
        {getLogFilters(serviceEntries).map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={labels[filter]}
            isSelected={filter === criteria.filter}
            onPress={() => onChange({ ...criteria, filter })}
          />
        ))}
      </ChipScroller>
    </View>
  );
}
