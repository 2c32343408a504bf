import {CERTIFICATE_ROUTES} from '@screens/certificates/routes';
import {getCorrectionDestination} from './destinations';

const MACHINE = {id: 'machine-1', operatorClass: 'M2'};

test('a missing expert inspection opens a certificate form marked as one', () => {
  expect(
    getCorrectionDestination({kind: 'expertInspection', subject: MACHINE}),
  ).toEqual([
    CERTIFICATE_ROUTES.form,
    {machineId: MACHINE.id, fields: {isInspection: true}},
  ]);
});

test("missing training opens a certificate form with the machine's operator class", () => {
  expect(
    getCorrectionDestination({
      kind: 'operatorTraining',
      subject: {id: 'user-1'},
      machine: MACHINE,
    }),
  ).toEqual([
    CERTIFICATE_ROUTES.form,
    {userId: 'user-1', fields: {operatorClasses: ['M2']}},
  ]);
});
