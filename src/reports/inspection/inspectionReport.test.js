import {START_TIME} from '@dev/testing/createTestPhone';
import {
  buildDeviation,
  buildForm,
  createProjectPhone,
  INSPECTION_SCOPE,
} from '@dev/testing/inspection';
import {shareReport} from '@redux/reports';
import {buildInspectionReport} from './inspectionReport';

/** The phone is offline, so each photo that the report includes appears as "Image missing". */
async function renderHtml(changes) {
  const phone = await createProjectPhone(changes);
  phone.device.setState({isOnline: false});
  await phone.dispatch(
    shareReport(
      context => buildInspectionReport(context, INSPECTION_SCOPE),
      'en',
    ),
  );
  return phone.device.getState().sharedFiles[0].text;
}

function repeatRecord(length, buildRecord) {
  return Object.fromEntries(
    Array.from({length}, (_, index) => [`record-${index}`, buildRecord()]),
  );
}

function listChapterTitles(html) {
  return [...html.matchAll(/class="chapter">(.*?)</g)].map(match => match[1]);
}

test('the report has a chapter for each kind of record', async () => {
  expect(listChapterTitles(await renderHtml())).toEqual([
    '1. Crew list',
    '2. Safe job analyses',
    '3. Safety rounds',
    '4. Meetings',
    '5. Deviations',
    '6. Machine checks',
    '7. The crew’s certificates',
    '8. The company’s chemicals',
  ]);
});

test('an empty chapter gets no page', async () => {
  expect(listChapterTitles(await renderHtml({round: null}))).not.toContain(
    '3. Safety rounds',
  );
});

test('deficiencies come before the first chapter', async () => {
  const [firstPage] = (await renderHtml({inspection: null})).split(
    'class="chapter"',
  );

  expect(firstPage).toContain('No valid expert inspection');
});

test('an incident is listed without its content', async () => {
  const texts = [
    'title',
    'description',
    'immediateAction',
    'correctiveAction',
    'locationText',
    'injuryDetails',
  ];
  const html = await renderHtml({
    deviation: {
      ...Object.fromEntries(texts.map(field => [field, 'Broken wrist'])),
      type: 'incident',
      number: 7,
      injury: 'serious',
      dueOn: '2026-05-01',
      photoKeys: ['wrist.jpg'],
    },
  });

  expect(html).toContain('#7 Incident');
  expect(html).not.toMatch(/wrist|seriously|Image missing/i);
});

test('a comment from when a deviation was an incident is omitted', async () => {
  const comment = {
    entity: 'deviationEvent',
    deviationId: 'deviation-1',
    kind: 'comment',
    createdAt: START_TIME,
  };
  const html = await renderHtml({
    deviation: {id: 'deviation-1'},
    earlier: {...comment, text: 'Broken wrist', isConfidential: true},
    later: {...comment, text: 'Rail replaced'},
  });

  expect(html).toContain('Rail replaced');
  expect(html).not.toContain('wrist');
});

test('every SJA is listed, and 20 are printed in full', async () => {
  const html = await renderHtml({
    sja: null,
    ...repeatRecord(30, () => buildForm('sja', {title: 'Trench'})),
  });

  expect(html.match(/Trench/g)).toHaveLength(30 + 20);
  expect(html).toContain('the first 20 of 30');
});

test('photos beyond the limit are counted instead of embedded', async () => {
  const html = await renderHtml(
    repeatRecord(6, () =>
      buildDeviation({photoKeys: ['1.jpg', '2.jpg', '3.jpg']}),
    ),
  );
  const omittedCounts = [...html.matchAll(/Photos not printed: (\d+)/g)].map(
    match => Number(match[1]),
  );

  expect(html.match(/Image missing/g)).toHaveLength(10);
  expect(omittedCounts).toEqual([1, 1, 1, 1, 1, 3]);
});

test('a list ends after 300 rows, and counts the rest', async () => {
  expect(await renderHtml(repeatRecord(304, buildDeviation))).toContain(
    'Further rows, not printed: 5.',
  );
});

test('a failed item of a machine check is printed with its comment', async () => {
  const answers = [
    {text: 'Hoses', value: 'notOk', comment: 'Leaks at the boom'},
  ];

  expect(await renderHtml({check: {answers}})).toContain('Leaks at the boom');
});
