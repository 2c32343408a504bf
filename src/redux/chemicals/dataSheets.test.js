import {createDataUri} from '@dev/fakes/files';
import {createTestPhone} from '@dev/testing/createTestPhone';
import {PICKED_PHOTO, serveMedia} from '@dev/testing/serveMedia';
import {saveRecord} from '../records';
import {chooseDataSheet, extractLabel} from './dataSheets';

function createPickedPdf(content) {
  const mimeType = 'application/pdf';
  return {
    uri: createDataUri(new TextEncoder().encode(content), mimeType),
    name: 'sheet.pdf',
    mimeType,
    sizeBytes: content.length,
  };
}

function pickFile(phone, file) {
  phone.services.pickers = {chooseDocument: async () => file};
  return phone.dispatch(chooseDataSheet());
}

test.each([
  ['a photo', PICKED_PHOTO],
  ['a web page saved as .pdf', createPickedPdf('<html>Sign in</html>')],
  ['an empty file', createPickedPdf('')],
])('refuses %s and keeps no file', async (_name, file) => {
  const phone = await createTestPhone();

  await expect(pickFile(phone, file)).rejects.toMatchObject({
    code: 'data_sheet_not_pdf',
  });
  expect(phone.workspace.media.unsentKeys.size).toBe(0);
});

test.each(['%PDF-1.7', '\n%PDF-1.4', '\uFEFF%PDF-1.4'])(
  'accepts a file that starts with %j, as the server does',
  async content => {
    const phone = await createTestPhone();

    const {sdsKey} = await pickFile(phone, createPickedPdf(content));

    expect(await phone.workspace.media.hasFile(sdsKey)).toBe(true);
  },
);

test('a sheet that was uploaded for extraction is not uploaded again', async () => {
  const phone = await createTestPhone();
  const filesByKey = serveMedia(phone);
  const fetchMedia = phone.fetch;
  phone.fetch = async request =>
    request.url.includes('/data-sheets/')
      ? Response.json({pictograms: [], hStatements: [], pStatements: []})
      : fetchMedia(request);
  const {sdsKey} = await pickFile(phone, createPickedPdf('%PDF-1.7'));
  const label = await phone.dispatch(extractLabel(sdsKey));
  expect(filesByKey.delete(sdsKey)).toBe(true);

  await phone.dispatch(
    saveRecord('chemical', {...label, id: 'id', product: 'Aceton', sdsKey}),
  );
  await phone.syncRecords();

  expect(phone.listOutboxItems()).toEqual([]);
  expect(filesByKey.size).toBe(0);
});
