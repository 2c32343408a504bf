import {createReportContext} from '@dev/testing/createReportContext';
import {createTestPhone, TEST_USER} from '@dev/testing/createTestPhone';
import {toInstant} from '@domain/calendar';
import {buildCrewListBlocks} from './crewListReport';

const MONDAY = '2026-04-27';
const TUESDAY = '2026-04-28';
const SITE = {id: 'site-1', name: 'School', address: 'Skolevegen 8'};

function createStay(id, date, person) {
  const [inAt, outAt] = ['07:00', '15:00'].map(time => toInstant(date, time));
  return {id, siteId: SITE.id, inAt, outAt, ...person};
}

const RECORDS = [
  ['company', {id: 'company-1', name: 'Test AS', orgNumber: '981566378'}],
  ['guest', {id: 'guest-1', kind: 'visitor', name: 'Liv', employer: 'Bank'}],
  ['checkIn', createStay('stay-1', MONDAY, {userId: TEST_USER.id})],
  ['checkIn', createStay('stay-2', TUESDAY, {userId: TEST_USER.id})],
  ['checkIn', createStay('stay-3', TUESDAY, {guestId: 'guest-1'})],
];

async function buildBlocks(firstDate, lastDate, maxDayCount) {
  const phone = await createTestPhone({
    user: {...TEST_USER, birthDate: '1985-03-02'},
  });
  RECORDS.forEach(record => phone.server.storeRecord(...record));
  await phone.syncRecords();
  const context = createReportContext(phone, 'en');
  const now = phone.services.clock.now();
  const scope = {site: SITE, firstDate, lastDate, now, maxDayCount};
  return (await buildCrewListBlocks(context, scope)).filter(Boolean);
}

function listTableTexts(blocks) {
  return blocks
    .filter(block => block.type === 'table')
    .map(({rows}) => rows.map(({cells}) => cells.map(cell => cell.text)));
}

test('a day lists each worker with the required fields, and marks a missing one', async () => {
  expect(listTableTexts(await buildBlocks(MONDAY, MONDAY))).toEqual([
    [
      [
        'Kari Nordmann',
        '02/03/1985',
        'Test AS',
        '981566378',
        'Missing',
        '07:00–15:00',
      ],
    ],
  ]);
});

test('the site is named with its address, and a missing client is marked', async () => {
  const [{fields}] = await buildBlocks(MONDAY, MONDAY);

  expect(fields).toMatchObject([
    {label: 'Site', text: 'School'},
    {label: 'Address', text: 'Skolevegen 8'},
    {label: 'Construction client', text: 'Missing', tone: 'warning'},
  ]);
});

test('a visitor is listed apart from the crew', async () => {
  const [, visitors] = listTableTexts(await buildBlocks(TUESDAY, TUESDAY));

  expect(visitors).toEqual([['Liv', 'Bank', '07:00–15:00']]);
});

test('a period ends with who was there on each day', async () => {
  expect(listTableTexts(await buildBlocks(MONDAY, TUESDAY)).at(-1)).toEqual([
    ['27/04/2026', 'Kari Nordmann'],
    ['28/04/2026', 'Kari Nordmann, Liv'],
  ]);
});

test('a period over maxDayCount has a notice', async () => {
  const blocks = await buildBlocks(MONDAY, TUESDAY, 1);

  expect(blocks.at(-2).text).toContain('the latest 1 of 2');
});

test('a period over maxDayCount lists the latest days', async () => {
  const blocks = await buildBlocks(MONDAY, TUESDAY, 1);

  expect(listTableTexts(blocks).at(-1)).toEqual([
    ['28/04/2026', 'Kari Nordmann, Liv'],
  ]);
});
