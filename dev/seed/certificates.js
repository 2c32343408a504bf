import {addDays, addMonths} from '@domain/calendar';

const OPERATOR_CLASSES = {
  kari: ['M2', 'M4', 'M6'],
  ola: ['M1', 'M2', 'M4', 'M6'],
  jan: ['M2', 'M4'],
  lukasz: ['M2'],
  per: ['M6'],
};

/** `[holder, name, validMonthCount, remainingDayCount]` */
const COURSES = [
  ['kari', 'Varme arbeider', 60, 25],
  ['kari', 'HMS-kort', 24, 410],
  ['kari', 'Førstehjelp', 36, -64],
  ['ola', 'HMS-kort', 24, 233],
  ['ola', 'Arbeidsvarsling kurs 2', 60, 870],
  ['silje', 'Arbeidsvarsling kurs 2', 60, 52],
  ['jan', 'HMS-kort', 24, 6],
  ['marek', 'Varme arbeider', 60, -12],
  ['amina', 'FSE-kurs', 12, 148],
  ['tor', 'Yrkessjåfør (YSK)', 60, 1210],
];

const INSPECTION_REMAINING_DAY_COUNTS = {
  volvo: 214,
  cat: 18,
  hydrema: 131,
  kubota: 302,
  linde: -45,
};

function getValidityDates(today, validMonthCount, remainingDayCount) {
  const expiresOn = addDays(today, remainingDayCount);
  return {issuedOn: addMonths(expiresOn, -validMonthCount), expiresOn};
}

/** @param {import('./index').Seed} seed */
export async function seedCertificates({people, machines, today}) {
  const photoKey = await people.ola.uploadSampleMedia('operator-card.jpg');
  await people.ola.saveRecords('certificate', [
    ...Object.entries(OPERATOR_CLASSES).map(
      ([holder, operatorClasses], index) => ({
        userId: people[holder].user.id,
        name: 'Maskinførerbevis',
        issuer: 'Orkla Kurssenter',
        number: String(204_518 + index * 311),
        issuedOn: `${2019 - index}-03-12`,
        operatorClasses,
        photoKey: holder === 'kari' ? photoKey : undefined,
      }),
    ),
    ...COURSES.map(([holder, name, validMonthCount, remainingDayCount]) => ({
      userId: people[holder].user.id,
      name,
      issuer: name === 'HMS-kort' ? 'Arbeidstilsynet' : 'Orkla Kurssenter',
      ...getValidityDates(today, validMonthCount, remainingDayCount),
    })),
    ...Object.entries(INSPECTION_REMAINING_DAY_COUNTS).map(
      ([key, remainingDayCount]) => ({
        machineId: machines[key].id,
        name: 'Sakkyndig kontroll',
        issuer: 'Gjølme Maskinkontroll AS',
        isInspection: true,
        ...getValidityDates(today, 12, remainingDayCount),
      }),
    ),
  ]);
}
