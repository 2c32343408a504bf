import {buildSignedRun} from '@dev/support/checklists';
import {addDays, listDates, toInstant} from '@domain/calendar';
import {isWorkingDay} from '@domain/workingDays';
import {shareReport} from '../support/media';
import {captureReport, captureScreen, test} from './fixtures';

/** Adds a year of check-ins, daily checks and deviations with photos to project P-102. */
async function addHistory({
  people,
  projects,
  sites,
  machines,
  templates,
  today,
}) {
  const {ola, kari, jan, per, liv} = people;
  const projectId = projects['P-102'].id;
  const dates = listDates(addDays(today, -360), addDays(today, -15)).filter(
    isWorkingDay,
  );
  const [signatureKey, ...photoKeys] = await Promise.all(
    ['signature.png', 'trench.jpg', 'scaffold.jpg', 'excavator.jpg'].map(name =>
      ola.uploadSampleMedia(name),
    ),
  );
  const stays = dates.map(date => ({
    siteId: sites.school.id,
    method: 'manual',
    inAt: toInstant(date, '07:00'),
    outAt: toInstant(date, '15:00'),
  }));
  for (const session of [kari, jan, per, liv]) {
    await session.saveRecords('checkIn', stays);
  }
  const template = templates.find(({kind}) => kind === 'machineDaily');
  await ola.saveRecords(
    'checklistRun',
    stays.map(({inAt}) =>
      buildSignedRun(template, {
        projectId,
        machineId: machines.volvo.id,
        submittedAt: inAt,
        signatureKey,
      }),
    ),
  );
  await ola.saveRecords(
    'deviation',
    stays.slice(-60).map(({inAt, outAt}) => ({
      projectId,
      type: 'hazard',
      title: 'Usikret grøftekant',
      photoKeys,
      occurredAt: inAt,
      createdAt: inAt,
      status: 'closed',
      closedAt: outAt,
      correctiveAction: 'Satt opp gjerde langs grøfta.',
    })),
  );
}

test('inspection', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.openTile(t('projects.title'));
  await phone.tapButton(/^P-102/);
  await phone.getText(t('inspection.deficiencies')).waitFor();
  await phone
    .getText(t('inspection.hint'))
    .evaluate(element => element.closest('button').scrollIntoView());
  await captureScreen(phone, 'inspection-project');
  await phone.tapButton(new RegExp(`^${t('inspection.title')}`));
  await captureScreen(phone, 'inspection');
  await phone.getText(new RegExp(`^${t('inspection.deficiencies')} ·`)).hover();
  await phone.page.mouse.wheel(0, 5000);
  await captureScreen(phone, 'inspection-contents');
  await captureReport(phone, 'inspection', await shareReport(phone));
  await phone.pickOption(t('common.project'), /^101/);
  await captureScreen(phone, 'inspection-completed-project');
  await phone.setDeviceState({isOnline: false});
  await phone.pickDate(t('inspection.dates.firstDate'), '2020-03-01');
  await captureScreen(phone, 'inspection-offline');
});

test('inspection report of a year', async ({seed, openPhone}) => {
  await addHistory(seed);
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.openTile(t('inspection.title'));
  await phone.pickOption(t('common.project'), /^P-102/);
  await phone.tapOption(t('inspection.presets.12'));
  await captureReport(phone, 'inspection-year', await shareReport(phone));
});
