import {formatMachineCode, formatSiteCode, parseCode} from './qrCodes';

test("a site's code holds its id and token", () => {
  const code = formatSiteCode({id: 'site-1', qrToken: 'ABC234'});

  expect(parseCode(code)).toEqual({
    entity: 'site',
    id: 'site-1',
    qrToken: 'ABC234',
  });
});

test("a machine's code holds its id", () => {
  const code = formatMachineCode({id: 'machine-1'});

  expect(parseCode(code)).toEqual({entity: 'machine', id: 'machine-1'});
});

test.each(['', 'https://example.com/site/1', 'feltvern://user/1'])(
  '%j is not a code',
  text => {
    expect(parseCode(text)).toBeNull();
  },
);
