import fc from 'fast-check';
import {parseStatement, replaceStatement, splitStatements} from './statements';

test.each([
  ['H225 Tar fyr.', ['H225'], 'Tar fyr.'],
  [' h 225 – Tar\nfyr. ', ['H225'], 'Tar fyr.'],
  ['H302Farlig', ['H302'], 'Farlig'],
  ['p305 + 351+P338: Skyll', ['P305', 'P351', 'P338'], 'Skyll'],
  ['EUH 201a', ['EUH201A'], ''],
  ['H360Fd', ['H360Fd'], ''],
  ['h360d', ['H360D'], ''],
  ['H361D', ['H361d'], ''],
  ['H350 i støvform', ['H350'], 'i støvform'],
  ['H2250 er ingen kode', [], 'H2250 er ingen kode'],
])('parses the statement %j', (statement, codes, wording) => {
  expect(parseStatement(statement)).toEqual({codes, wording});
});

test.each([
  ['h225, h319 H302 + H332', ['H225', 'H319', 'H302+H332']],
  ['H225 Tar fyr. H319 Svir.', ['H225 Tar fyr.', 'H319 Svir.']],
  ['• H225 Tar\r\n  fyr\r\n\r\n• H319 Svir', ['H225 Tar fyr', 'H319 Svir']],
  ['H225\nTar fyr\nH319\nSvir', ['H225 Tar fyr', 'H319 Svir']],
  ['P305 + P351 +\nP338 Skyll', ['P305+P351+P338 Skyll']],
  ['Tar\nfyr. (H225)\nSvir. (H319)', ['H225 Tar fyr.', 'H319 Svir.']],
  ['H225 Tar fyr\rH319 Svir', ['H225 Tar fyr', 'H319 Svir']],
  ['H225 Tar fyr.\u00A0H319 Svir.', ['H225 Tar fyr.', 'H319 Svir.']],
  ['P284 Bruk P100 filter', ['P284 Bruk P100 filter']],
  [' \n', []],
])('splits the input %j', (text, expectedStatements) => {
  expect(splitStatements(text)).toEqual(expectedStatements);
});

test('a statement survives being edited without a change', () => {
  const statementArbitrary = fc.stringMatching(
    /^(EUH|H|P)\d{3}(\+P\d{3}){0,2}( [A-Z][a-zæøå]{1,8}[.:,]?){0,6}$/,
  );

  fc.assert(
    fc.property(statementArbitrary, statement => {
      expect(splitStatements(statement)).toEqual([statement]);
    }),
    {seed: 1},
  );
});

test('replacing a statement keeps the order and drops repeats', () => {
  expect(replaceStatement(['H225', 'H315', 'H336'], 1, 'H319, H225')).toEqual([
    'H225',
    'H319',
    'H336',
  ]);
});
