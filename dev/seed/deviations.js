import {addDays, toInstant} from '@domain/calendar';
import {CURRENT_CASES, listClosedCases} from './deviations/cases';

function getSeedInstant({today}, daysAgo, time) {
  return toInstant(addDays(today, -daysAgo), time);
}

function uploadPhotos(session, fileNames = []) {
  return Promise.all(fileNames.map(name => session.uploadSampleMedia(name)));
}

/** Links a report to the finding of a safety round that has its title, if there is one. */
function findSource({safetyForms}, title) {
  const [source] = safetyForms.flatMap(form =>
    form.findings
      .filter(finding => finding.description === title)
      .map(finding => ({safetyFormId: form.id, sourceItemId: finding.id})),
  );
  return source;
}

async function reportCase(seed, {by, daysAgo, time, project, photos, report}) {
  const session = seed.people[by];
  return session.saveRecord('deviation', {
    ...report,
    ...findSource(seed, report.title),
    projectId: seed.projects[project].id,
    photoKeys: await uploadPhotos(session, photos),
    createdAt: getSeedInstant(seed, daysAgo, time),
  });
}

/** Resolves to the deviation as `step` leaves it. */
async function applyStep(seed, deviation, step) {
  const {by, daysAgo, time, comment, photos, assignee, dueInDays, ...changes} =
    step;
  const session = seed.people[by];
  const options = {modifiedAt: getSeedInstant(seed, daysAgo, time)};
  if (comment) {
    const photoKeys = await uploadPhotos(session, photos);
    const event = {deviationId: deviation.id, text: comment, photoKeys};
    await session.saveRecord('deviationEvent', event, options);
    return deviation;
  }
  const assignment = assignee && {
    assigneeId: seed.people[assignee].user.id,
    dueOn: addDays(seed.today, dueInDays),
  };
  const changed = {...deviation, ...assignment, ...changes};
  return session.saveRecord('deviation', changed, options);
}

/** @param {import('./index').Seed} seed */
export async function seedDeviations(seed) {
  // One at a time and oldest first, so that the running numbers follow the dates.
  for (const seedCase of [...listClosedCases(), ...CURRENT_CASES]) {
    let deviation = await reportCase(seed, seedCase);
    for (const step of seedCase.steps) {
      deviation = await applyStep(seed, deviation, step);
    }
  }
}
