import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { DELETE_FAILURE_MESSAGE } from '@/src/lib/runWithErrorToast';
import { useRepository } from '@/src/providers/ServicesProvider';

type Props = { reminderId: string; onDeleted(): void };

export function DeleteReminderButton({ reminderId, onDeleted }: Props): ReactElement {
  const repository = useRepository();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useExclusiveAction();

  async function deleteReminder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reminder?',
      message: 'The services in your log stay.',
      confirmLabel: 'Delete',
      confirmStyle: 'destructive',
    });
    if (!isConfirmed) return;
    await repository.deleteReminder(reminderId);
    onDeleted();
  }

  return (
    <Button
      label="Delete reminder"
      icon="trash-outline"
      variant="danger"
      isCompact
      className="m-4"
      onPress={() => runAction(deleteReminder, DELETE_FAILURE_MESSAGE)}
    />
  );
}
