import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/src/components/common/Chip';
import { FieldError } from '@/src/components/common/form/FieldError';
import { SERVICE_TYPE_ICONS } from '@/src/constants/recordIcons';
import { SERVICE_TYPE_LABELS, SERVICE_TYPES, type ServiceType } from '@/src/domain/serviceTypes';

type Props = {
  role: 'checkbox' | 'radio';
  selectedTypes: readonly ServiceType[];
  onPressType(type: ServiceType): void;
  error?: string;
};

export function ServiceTypeChips({ role, selectedTypes, onPressType, error }: Props): ReactElement {
  return (
    <View className="gap-1 border-b border-border px-4 py-2">
      <View className="flex-row flex-wrap gap-x-2">
        {SERVICE_TYPES.map((type) => {
          const isSelected = selectedTypes.includes(type);
          return (
            <Chip
              key={type}
              role={role}
              label={SERVICE_TYPE_LABELS[type]}
              icon={isSelected ? 'checkmark' : SERVICE_TYPE_ICONS[type]}
              isSelected={isSelected}
              onPress={() => onPressType(type)}
            />
          );
        })}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
