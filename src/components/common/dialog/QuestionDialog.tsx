import type { ReactElement, ReactNode } from 'react';

import { DialogCard } from './DialogCard';

export type QuestionOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** `discouraged` presents cancelling as the recommended answer. */
  confirmStyle?: 'default' | 'destructive' | 'discouraged';
};

type Props = QuestionOptions & {
  onClose(isConfirmed: boolean): void;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
};

export function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmStyle = 'default',
  onClose,
  isConfirmDisabled,
  children,
}: Props): ReactElement {
  const cancelAction = { label: cancelLabel, onPress: () => onClose(false) };
  const confirmAction = {
    label: confirmLabel,
    onPress: () => onClose(true),
    isDisabled: isConfirmDisabled,
  };
  const [secondaryAction, primaryAction] =
    confirmStyle === 'discouraged' ? [confirmAction, cancelAction] : [cancelAction, confirmAction];

  return (
    <DialogCard
      title={title}
      message={message}
      actions={[
        { ...secondaryAction, color: 'text-secondary' },
        { ...primaryAction, color: confirmStyle === 'destructive' ? 'danger' : 'primary' },
      ]}
    >
      {children}
    </DialogCard>
  );
}
