import {createReportContext} from '@dev/testing/createReportContext';
import {createTestPhone} from '@dev/testing/createTestPhone';
import {saveRecord} from '@redux/records';
import {buildChemicalBlocks} from './registerReport';

async function buildBlocks(chemicals) {
  const phone = await createTestPhone();
  for (const chemical of chemicals) {
    await phone.dispatch(
      saveRecord('chemical', {
        id: chemical.product,
        pictograms: [],
        hStatements: [],
        pStatements: [],
        ...chemical,
      }),
    );
  }
  return buildChemicalBlocks(createReportContext(phone, 'nb'));
}

test('lists the chemicals in Norwegian order', async () => {
  const [, {rows}] = await buildBlocks(
    ['Åkersprøyt', 'Øyeskyll', 'aceton'].map(product => ({product})),
  );

  expect(rows.map(({cells}) => cells[0].text)).toEqual([
    'aceton',
    'Øyeskyll',
    'Åkersprøyt',
  ]);
});

test('flags a chemical without a data sheet', async () => {
  const [, {rows}] = await buildBlocks([
    {product: 'A', revisedOn: '2026-03-12', sdsKey: 'key.pdf'},
    {product: 'B', revisedOn: '2026-03-12'},
  ]);

  expect(rows.map(({cells}) => cells.at(-1).text)).toEqual([
    '12.03.2026',
    'Mangler datablad',
  ]);
});

test('an empty register gives a notice', async () => {
  expect(await buildBlocks([])).toMatchObject([
    {type: 'notice', text: 'Stoffkartoteket er tomt'},
  ]);
});
