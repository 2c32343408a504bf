import {toInstant, toTimestamp} from '@domain/calendar';
import {expect} from './fixtures';

/** A Monday. Tests set the phone's clock to it, so that they do not depend on when they run. */
export const MONDAY = '2026-11-02';

/** Returns a draft work entry on project P-102, for `saveRecord`. */
export function buildEntry(
  company,
  {date = MONDAY, start = '07:00', end = '15:00', ...fields} = {},
) {
  return {
    projectId: company.projects['P-102'].id,
    start: toInstant(date, start),
    end: toInstant(date, end),
    status: 'draft',
    ...fields,
  };
}

/** Clocks in from Home. */
export async function clockIn(phone, projectName = /P-102/) {
  await phone.tapButton('Clock in');
  await phone.tapOption(projectName);
  await phone.tapButton(/^Clock in at/);
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

/** Fills in and saves the manual entry form, from any tab. */
export async function addEntry(phone, {start, end}) {
  const {t} = phone;
  await phone.tapTab(t('time.title'));
  await phone.tapButton(t('time.addEntry'));
  await phone.fillField(t('time.start'), start);
  await phone.fillField(t('time.end'), end);
  await phone.pickOption(t('common.project'), /P-102/);
  await phone.tapButton(t('common.save'));
}

/** Polls the entries that `session` pulls from the server, in order of start. Follow it with a matcher. */
export function pollEntries(session) {
  return expect.poll(async () =>
    (await session.pullRecords('timeEntry')).sort(
      (first, second) => toTimestamp(first.start) - toTimestamp(second.start),
    ),
  );
}

export async function openApproval(phone) {
  await phone.tapTab(phone.t('time.title'));
  await phone.tapTab(phone.t('approval.title'));
}

/** Opens last week of the employee whose row matches `name`, from any tab. */
export async function openEmployeeHours(phone, name) {
  await openApproval(phone);
  await phone.tapButton(new RegExp(phone.t('approval.employees')));
  await phone.tapTab(phone.t('approval.everyone'));
  await phone.tapButton(name);
}
