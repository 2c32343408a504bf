import {parseOrgNumber} from './orgNumber';

test.each(['981566378', '981 566 378', 'NO 981 566 378 mva'])(
  '%s is valid',
  typed => {
    expect(parseOrgNumber(typed)).toBe('981566378');
  },
);

test.each(['123456789', '98156637', ''])('"%s" is invalid', typed => {
  expect(parseOrgNumber(typed)).toBeNull();
});
