import {createTestPhone} from '@dev/testing/createTestPhone';
import {createPortalResponse} from '@dev/testing/responses';
import {exportPayroll, removeExport} from './exports';

const SELECTION = {
  from: '2026-03-01',
  to: '2026-03-31',
  format: 'excel',
  scope: 'unexported',
};
const SUMMARY = {
  dataVersion: 7,
  totals: {workedHours: 7.5},
  employees: [],
  overlappingExports: [],
};
const FILE_BYTES = Buffer.from('\uFEFFØ-12;7,50\r\n');

let phone;
let responders;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.services.share.shareBytes = jest.fn().mockResolvedValue(true);
  responders = {
    '/payroll/summary': () => Response.json({...SUMMARY, dataVersion: 9}),
    '/payroll/export': jest.fn(
      () =>
        new Response(FILE_BYTES, {
          headers: {'Content-Type': 'text/csv; charset=utf-8'},
        }),
    ),
  };
  phone.fetch = async request =>
    responders[new URL(request.url).pathname]?.(request.url) ??
    phone.server.handleRequest(request);
});

const exportMarch = () => phone.dispatch(exportPayroll(SELECTION, SUMMARY));

test('the bytes of the response reach the share sheet unchanged', async () => {
  await exportMarch();

  expect(phone.services.share.shareBytes).toHaveBeenCalledWith(
    expect.objectContaining({base64: FILE_BYTES.toString('base64')}),
  );
});

test('the record has the data version of the downloaded file', async () => {
  await exportMarch();

  expect(responders['/payroll/export']).toHaveBeenCalledWith(
    expect.stringContaining('dataVersion=9'),
  );
  expect(await phone.listRecords('payrollExport')).toMatchObject([
    {dataVersion: 9},
  ]);
});

test('a cancelled share leaves no record', async () => {
  phone.services.share.shareBytes.mockResolvedValue(false);

  await exportMarch();
  await phone.syncRecords();

  expect(phone.server.listRecords('payrollExport')).toEqual([]);
});

test('a failed share leaves no record', async () => {
  phone.services.share.shareBytes.mockRejectedValue(new Error('no activity'));

  await expect(exportMarch()).rejects.toThrow('no activity');

  expect(await phone.listRecords('payrollExport')).toEqual([]);
});

test('the record survives the app ending while the share sheet is open', async () => {
  await new Promise(onSheetOpened => {
    phone.services.share.shareBytes = () => new Promise(() => onSheetOpened());
    exportMarch();
  });

  await phone.restartApp();

  expect(await phone.listRecords('payrollExport')).toHaveLength(1);
});

test.each([
  ['the totals have changed', {totals: {workedHours: 15}}],
  ['a colleague has exported the period', {overlappingExports: [SELECTION]}],
])('an export is refused if %s', async (_name, changes) => {
  responders['/payroll/summary'] = () =>
    Response.json({...SUMMARY, ...changes});

  await expect(exportMarch()).rejects.toMatchObject({code: 'payroll_changed'});
});

test('an export is refused until the server has the previous one', async () => {
  await exportMarch();

  await expect(exportMarch()).rejects.toMatchObject({code: 'unreachable'});
});

test("a captive portal's page is not shared as the file", async () => {
  responders['/payroll/export'] = () => createPortalResponse();

  await expect(exportMarch()).rejects.toMatchObject({code: 'unreachable'});
  expect(phone.services.share.shareBytes).not.toHaveBeenCalled();
});

test('an export that a later one leaves out cannot be removed', async () => {
  const record = {...SELECTION, exportedAt: '2026-04-01T10:00:00Z'};
  phone.server.storeRecord('payrollExport', {
    ...record,
    id: 'first',
    scope: 'all',
  });
  phone.server.storeRecord('payrollExport', {
    ...record,
    id: 'second',
    dataVersion: phone.server.version,
  });
  await phone.syncRecords();

  await expect(
    phone.dispatch(
      removeExport(await phone.getRecord('payrollExport', 'first')),
    ),
  ).rejects.toMatchObject({code: 'export_has_successor'});
});
