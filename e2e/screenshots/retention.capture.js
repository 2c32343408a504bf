import {randomUUID} from 'node:crypto';
import {addDays, toInstant} from '@domain/calendar';
import {createMachine} from '@domain/machines/machineForm';
import {openApproval} from '../support/time';
import {captureScreen, test} from './fixtures';

/** Jan has statutory overtime last week on any date, and his card must be one that the list renders. */
async function approveHoursExceptJans({ingrid, jan}) {
  const entries = await ingrid.pullRecords('timeEntry');
  await ingrid.saveRecords(
    'timeEntry',
    entries
      .filter(
        ({status, userId}) => status === 'submitted' && userId !== jan.user.id,
      )
      .map(entry => ({...entry, status: 'approved'})),
  );
}

test('notices about records that the phone does not keep', async ({
  seed,
  openPhone,
}) => {
  await seed.people.ola.saveRecord(
    'machine',
    {
      ...createMachine(randomUUID(), []),
      name: 'Atlas 140W',
      type: 'excavator',
    },
    {modifiedAt: toInstant(addDays(seed.today, -500))},
  );
  await approveHoursExceptJans(seed.people);
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.setDeviceState({isOnline: false});
  await phone.setClock(addDays(seed.today, 90), '08:00');
  await openApproval(phone);
  await phone
    .getText(t('limits.historyMissing'))
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'retention-overtime-history');
  await phone.tapTab(t('machines.title'));
  await phone.tapButton(/^Atlas 140W/);
  await phone.tapButton(t('machines.history.open'));
  await captureScreen(phone, 'retention-machine-checks');
});
