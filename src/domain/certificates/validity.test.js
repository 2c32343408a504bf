import {getValidity, omitRenewedCertificates} from './validity';

const CERTIFICATE = {
  userId: 'kari',
  name: 'Varme arbeider',
  issuedOn: '2021-06-01',
  expiresOn: '2026-06-01',
  operatorClasses: ['M2'],
};

test.each([
  ['2021-05-31', 'upcoming'],
  ['2026-05-01', 'valid'],
  ['2026-05-02', 'expiring'],
  ['2026-06-01', 'expiring'],
  ['2026-06-02', 'expired'],
])(
  'on %s a certificate that expires on 1 June 2026 is %s',
  (today, expected) => {
    expect(getValidity(CERTIFICATE, today)).toBe(expected);
  },
);

test('a later certificate of the same name renews an earlier one', () => {
  const renewal = {
    ...CERTIFICATE,
    name: 'VARME ARBEIDER',
    expiresOn: '2031-06-01',
  };

  expect(omitRenewedCertificates([CERTIFICATE, renewal])).toEqual([renewal]);
});

test('a suggested name in another language is the same name', () => {
  const renewal = {...CERTIFICATE, name: 'Hot work', expiresOn: '2031-06-01'};

  expect(omitRenewedCertificates([CERTIFICATE, renewal])).toEqual([renewal]);
});

test.each([{userId: 'ola'}, {name: 'HMS-kort'}, {operatorClasses: ['M4']}])(
  'a later certificate with %j renews nothing',
  changes => {
    const later = {...CERTIFICATE, expiresOn: '2031-06-01', ...changes};

    expect(omitRenewedCertificates([CERTIFICATE, later])).toHaveLength(2);
  },
);
