import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { joinLabels } from '@/src/lib/joinLabels';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { FieldRow, type FieldRowProps } from './FieldRow';

type Props = Omit<FieldRowProps, 'trailing'> & {
  value: string;
  onPress(): void;
  icon?: IconName;
  isOpen?: boolean;
};

/** A form row whose value is chosen in a picker or a dialog. */
export function PickerRow({
  value,
  onPress,
  icon = 'chevron-forward',
  isOpen,
  ...rowProps
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(rowProps.label, value, rowProps.error ?? rowProps.hint)}
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      <FieldRow
        {...rowProps}
        isFocused={isOpen}
        trailing={<Icon name={icon} color="text-secondary" />}
      >
        <AppText weight="semibold">{value}</AppText>
      </FieldRow>
    </Pressable>
  );
}
