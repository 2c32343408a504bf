import {isDifferenceFile, repeatsEarlierExport} from './exports';

describe.each([
  ['unexported', [], false, false],
  ['unexported', ['visma'], true, false],
  ['unexported', ['excel'], false, true],
  ['all', ['visma'], false, true],
])(
  'a Tripletex file with scope %s after exports in %j',
  (scope, earlierFormats, isDifference, isRepetition) => {
    const selection = {format: 'tripletex', scope};
    const summary = {
      overlappingExports: earlierFormats.map(format => ({format})),
    };

    test(`is a difference: ${isDifference}`, () => {
      expect(isDifferenceFile(selection, summary)).toBe(isDifference);
    });

    test(`repeats hours: ${isRepetition}`, () => {
      expect(repeatsEarlierExport(selection, summary)).toBe(isRepetition);
    });
  },
);
