import {createDefaultAgenda} from '@domain/safetyForms/suggestions';

function createAgenda(kind, minutes) {
  return createDefaultAgenda(kind, 'nb').map((item, index) => ({
    ...item,
    minutes: minutes[index],
  }));
}

/** @type {import('../safetyForms').SampleForm[]} */
export const SAMPLE_MEETINGS = [
  {
    projectNumber: 'P-102',
    ageDays: 2,
    signers: ['ola', 'ase'],
    others: [],
    findings: [
      {
        description: 'Fotlist mangler på stillaset mot skolegården',
        measures: 'Området under er sperret av. Fotlist monteres i dag.',
        photoNames: ['scaffold.jpg'],
      },
      {
        description: 'Gravemasser ligger for nær grøftekanten',
        measures: 'Massene er flyttet to meter bakover.',
        photoNames: ['trench.jpg', 'excavator.jpg'],
      },
    ],
    fields: {
      kind: 'safetyRound',
      status: 'final',
      title: 'Ukentlig runde',
      notes: 'Ellers god orden. Alle brukte hjelm og synlighetstøy.',
    },
  },
  {
    projectNumber: 'P-102',
    ageDays: 9,
    signers: ['silje', 'ola', 'kari', 'ase', 'anne'],
    others: ['liv'],
    fields: {
      kind: 'hseMeeting',
      status: 'final',
      title: 'Månedsmøte',
      locationText: 'Brakka',
      agenda: createAgenda('hseMeeting', [
        'Nye lyskastere er på plass ved porten.',
        'To nestenulykker med gående nær gravemaskin. Ola flytter gangveien innen fredag.',
        'Rot ved containerne går igjen. Siste kvarter hver fredag brukes til rydding.',
        'Dyp grøft på nordsiden. Ola lager SJA med laget før oppstart.',
        'Silje bestiller brodder til alle. Eirik mangler HMS-kort.',
        'Tørkerommet er for lite. Silje sjekker pris på en ekstra modul.',
      ]),
    },
  },
  {
    projectNumber: 'P-215',
    ageDays: 20,
    signers: ['silje', 'per', 'amina'],
    others: [],
    fields: {
      kind: 'startupMeeting',
      status: 'final',
      title: 'Ny kaifront',
      agenda: createAgenda('startupMeeting', [
        'Riving i to uker, deretter spunt og støp.',
        'Silje er anleggsleder, og Per er verneombud.',
        'Arbeid over sjø og alle tunge løft krever SJA.',
        'Innkjøring fra sør. Kabler er påvist.',
        'Kontrollert for alle.',
        'Redningsvest er påbudt utenfor gjerdet.',
        'Møteplass ved brakka, der hjertestarteren henger.',
        'Oljelense ligger i containeren. Ingen pigging etter kl. 19.',
      ]),
    },
  },
];
