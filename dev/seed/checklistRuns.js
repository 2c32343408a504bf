import {addDays, toInstant} from '@domain/calendar';
import {buildSignedRun} from '../support/checklists';

const NOT_APPLICABLE = {value: 'na'};

const RUNS = [
  {
    author: 'kari',
    templateName: 'Stillas',
    projectNumber: 'P-102',
    ageDays: 1,
    time: '07:25',
    photo: {answerIndex: 5, fileName: 'scaffold.jpg'},
    answersByIndex: {
      5: {
        value: 'notOk',
        comment: 'Fotlist mangler på plan 2 mot skolegården.',
      },
      9: NOT_APPLICABLE,
    },
  },
  {
    author: 'jan',
    templateName: 'Rørlegging før gjenfylling',
    projectNumber: '100',
    ageDays: 1,
    time: '13:40',
    photo: {answerIndex: 4, fileName: 'trench.jpg'},
    answersByIndex: {2: {comment: '12 ‰ fra innløp til utløp.'}},
  },
  {
    author: 'per',
    templateName: 'Grøftearbeid',
    projectNumber: '100',
    ageDays: 2,
    time: '07:10',
  },
  {
    author: 'lukasz',
    templateName: 'Varme arbeider',
    projectNumber: 'P-215',
    ageDays: 3,
    time: '09:05',
    answersByIndex: {7: NOT_APPLICABLE},
  },
  {
    author: 'ola',
    templateName: 'Betongstøp',
    projectNumber: 'P-208',
    ageDays: 6,
    time: '06:50',
    answersByIndex: {
      3: {
        value: 'notOk',
        comment: 'Is i bunnen av forskalingen. Tint med varmluft før støp.',
      },
    },
  },
  {
    author: 'kari',
    templateName: 'Stillas',
    projectNumber: 'P-102',
    ageDays: 8,
    time: '07:20',
  },
];

async function seedRun({people, projects, templates, today}, sample) {
  const session = people[sample.author];
  const template = templates.find(({name}) => name === sample.templateName);
  const run = buildSignedRun(template, {
    answersByIndex: sample.answersByIndex,
    projectId: projects[sample.projectNumber].id,
    signatureKey: await session.uploadSampleMedia('signature.png'),
    submittedAt: toInstant(addDays(today, -sample.ageDays), sample.time),
  });
  if (sample.photo) {
    run.answers[sample.photo.answerIndex].photoKeys = [
      await session.uploadSampleMedia(sample.photo.fileName),
    ];
  }
  return session.saveRecord('checklistRun', run);
}

export async function seedChecklistRuns(seed) {
  return {
    checklistRuns: await Promise.all(RUNS.map(sample => seedRun(seed, sample))),
  };
}
