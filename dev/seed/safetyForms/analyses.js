import {getPhrases} from '@domain/safetyForms/phrases';

const {hazards} = getPhrases('nb');

function createStep(
  task,
  hazardKey,
  [probability, consequence],
  measureCount = 3,
) {
  const {name, measures} = hazards[hazardKey];
  return {
    task,
    hazard: name,
    probability,
    consequence,
    measures: Object.values(measures).slice(0, measureCount).join('\n'),
  };
}

/** @type {import('../safetyForms').SampleForm[]} */
export const SAMPLE_ANALYSES = [
  {
    projectNumber: 'P-102',
    ageDays: 0,
    signers: ['ola', 'jan'],
    others: ['kari', 'lukasz'],
    fields: {
      kind: 'sja',
      status: 'draft',
      title: 'Dyp grøft for drenering',
      locationText: 'Nordsiden',
      steps: [
        createStep('Påvise og avdekke kabler', 'cables', [3, 4], 2),
        createStep('Grave grøft, 3 m dyp', 'collapse', [4, 5]),
        createStep('Løfte ned kummer og rør', 'load', [2, 5]),
        createStep('Fylle igjen og komprimere', 'noise', [3, 2], 2),
      ],
    },
  },
  {
    projectNumber: '100',
    ageDays: 3,
    signers: ['kari', 'marek', 'tor'],
    others: ['eirik'],
    fields: {
      kind: 'sja',
      status: 'final',
      title: 'Skifte stikkrenne under trafikk',
      locationText: 'Fv. 714, km 4,2',
      steps: [
        createStep('Sette opp arbeidsvarsling', 'traffic', [3, 5]),
        createStep('Sage asfalt', 'cuts', [2, 3], 2),
        createStep('Grave ut gammel renne', 'machine', [3, 4]),
      ],
      notes:
        'Skolebussen passerer 07:45 og 14:20, og slippes forbi uten stans.',
    },
  },
  {
    projectNumber: 'P-208',
    ageDays: 16,
    signers: ['silje', 'oystein'],
    others: [],
    fields: {
      kind: 'sja',
      status: 'final',
      title: 'Støpe bunn i gjødselkum',
      steps: [
        createStep('Gå ned i kummen', 'gas', [2, 5]),
        createStep('Støpe med pumpebil', 'chemicals', [3, 2]),
      ],
    },
  },
];
