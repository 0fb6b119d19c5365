import { createFuelEntry, createReminder, createServiceEntry } from '../support/factories';
import { openTestRepository } from '../support/openTestRepository';

const reminder = createReminder();

test('rolls the service back when resetting its reminder fails', async () => {
  const { repository, adapters } = await openTestRepository({ reminders: [reminder] });
  adapters.sqlConnection.failNextWrite(1);
  const record = { kind: 'service', entry: createServiceEntry() };
  await expect(
    repository.saveRecord(record, { completedReminderId: reminder.id }),
  ).rejects.toThrow();
  expect(await repository.getGarageRecords()).toMatchObject({
    serviceEntries: [],
    reminders: [reminder],
  });
});

test('updates a reminder when its linked service is edited', async () => {
  const { repository } = await openTestRepository({ reminders: [reminder] });
  const entry = createServiceEntry({ odometer: 42650 });
  await repository.saveRecord({ kind: 'service', entry }, { completedReminderId: reminder.id });
  await repository.saveRecord({ kind: 'service', entry: { ...entry, odometer: 42560 } });
  expect((await repository.getGarageRecords()).reminders[0].lastDoneOdometer).toBe(42560);
});

test('does not report a reminder again that was already due soon', async () => {
  const { repository } = await openTestRepository({
    reminders: [reminder],
    fuelEntries: [createFuelEntry({ odometer: 42600 })],
  });
  const result = await repository.saveRecord({
    kind: 'fuel',
    entry: createFuelEntry({ odometer: 42700 }),
  });
  expect(result.newlyDueReminders).toEqual([]);
});
