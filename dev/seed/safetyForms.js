import {randomUUID} from 'node:crypto';
import {addDays, addMinutes, toInstant} from '@domain/calendar';
import {SAMPLE_ANALYSES} from './safetyForms/analyses';
import {SAMPLE_MEETINGS} from './safetyForms/meetings';

/**
 * @typedef {object} SampleForm
 * @property {string} projectNumber
 * @property {number} ageDays
 * @property {string[]} signers The first is the author.
 * @property {string[]} others Participants who have yet to sign a draft, or were absent from a final form.
 * @property {{description: string, measures: string, photoNames: string[]}[]} [findings]
 * @property {object} fields
 */

async function uploadFinding(author, {photoNames, ...finding}) {
  const photoKeys = await Promise.all(
    photoNames.map(name => author.uploadSampleMedia(name)),
  );
  return {...finding, id: randomUUID(), photoKeys};
}

/** @param {SampleForm} sample */
async function seedForm({people, projects, today}, sample) {
  const {signers, others, findings = [], fields} = sample;
  const getUserId = name => people[name].user.id;
  const author = people[signers[0]];
  const date = addDays(today, -sample.ageDays);
  const createdAt = toInstant(date, '07:00');
  const draft = await author.saveRecord('safetyForm', {
    ...fields,
    status: 'draft',
    projectId: projects[sample.projectNumber].id,
    date,
    createdAt,
    participantIds: [...signers, ...others].map(getUserId),
    findings: await Promise.all(
      findings.map(finding => uploadFinding(author, finding)),
    ),
  });
  const key = await author.uploadSampleMedia('signature.png');
  await author.saveRecords(
    'safetyFormSignature',
    signers.map((name, index) => ({
      safetyFormId: draft.id,
      userId: getUserId(name),
      key,
      signedAt: addMinutes(createdAt, 12 + index),
    })),
  );
  if (fields.status === 'draft') {
    return draft;
  }
  return author.saveRecord('safetyForm', {
    ...draft,
    status: 'final',
    absentIds: others.map(getUserId),
    finalizedAt: addMinutes(createdAt, 20),
  });
}

export async function seedSafetyForms(seed) {
  const samples = [...SAMPLE_ANALYSES, ...SAMPLE_MEETINGS];
  return {
    safetyForms: await Promise.all(
      samples.map(sample => seedForm(seed, sample)),
    ),
  };
}
