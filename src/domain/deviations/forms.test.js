import {createDeviation} from './deviation';
import {
  appendSentence,
  applyFollowUpValues,
  applyReportValues,
  commentSchema,
  createFollowUpSchema,
  createReportSchema,
  toFollowUpValues,
  toReportValues,
} from './forms';

/** 07:00 in Oslo. */
const NOW = Date.parse('2026-05-04T05:00:00Z');
const INJURY = {type: 'incident', injury: 'minor', injuryDetails: 'A cut'};

function buildDeviation(fields, now = NOW) {
  return createDeviation({user: {id: 'user-1'}, now, title: 'Ice', ...fields});
}

function submitReport(deviation, changes, now = NOW) {
  const values = {...toReportValues(deviation), ...changes};
  const schema = createReportSchema(() => now);
  return applyReportValues(deviation, schema.validateSync(values));
}

function submitFollowUp(deviation, changes, {isClosed = false} = {}) {
  const values = {...toFollowUpValues(deviation), ...changes};
  const schema = createFollowUpSchema({isClosed});
  return applyFollowUpValues(deviation, schema.validateSync(values));
}

describe('the report form', () => {
  test('changes nothing if it is submitted as it opens', () => {
    const deviation = buildDeviation({
      ...INJURY,
      lat: 0,
      lng: 9.85,
      projectId: 'project-1',
      checklistRunId: 'run-1',
      dueOn: '2026-05-11',
    });

    expect(submitReport(deviation)).toEqual(deviation);
  });

  test('clears the references and the position', () => {
    const deviation = buildDeviation();
    const linked = {
      ...deviation,
      projectId: 'p',
      assigneeId: 'a',
      lat: 1,
      lng: 2,
    };

    expect(
      submitReport(linked, {projectId: '', assigneeId: '', position: null}),
    ).toEqual(deviation);
  });

  test.each([{type: 'hazard'}, {injury: 'none'}])(
    'drops the injury details after the change %j',
    changes => {
      const deviation = submitReport(buildDeviation(INJURY), changes);

      expect(deviation.injuryDetails).toBeUndefined();
    },
  );

  test('reads a typed time as Oslo time', () => {
    expect(submitReport(buildDeviation(), {time: '645'}).occurredAt).toBe(
      '2026-05-04T04:45:00.000Z',
    );
  });

  test('accepts the present in the first of the two 02:30 in October', () => {
    const now = Date.parse('2026-10-25T00:30:00Z');

    expect(submitReport(buildDeviation({}, now), {}, now).title).toBe('Ice');
  });

  test.each([
    [{title: '  '}, 'errors.deviation_title_required'],
    [{time: '07:01'}, 'errors.deviation_in_future'],
    [{date: '2026-05-05', time: '06:00'}, 'errors.deviation_in_future'],
    [{time: '25:61'}, 'errors.not_time'],
    [{time: ''}, 'errors.required'],
  ])('refuses %j with %s', (changes, expectedMessage) => {
    expect(() => submitReport(buildDeviation(), changes)).toThrow(
      expectedMessage,
    );
  });
});

describe('the follow-up form', () => {
  test('clears the due date and the corrective action', () => {
    const deviation = buildDeviation();
    const planned = {
      ...deviation,
      dueOn: '2026-05-11',
      correctiveAction: 'Sand',
    };

    expect(submitFollowUp(planned, {dueOn: '', correctiveAction: ' '})).toEqual(
      deviation,
    );
  });

  test('refuses to close with a blank corrective action', () => {
    expect(() =>
      submitFollowUp(
        buildDeviation(),
        {correctiveAction: ' '},
        {isClosed: true},
      ),
    ).toThrow('errors.corrective_action_required');
  });
});

test.each([
  [{text: ' ', photoKeys: []}, false],
  [{text: '', photoKeys: ['photo.jpg']}, true],
  [{text: 'Done', photoKeys: []}, true],
])('the validity of the comment %j is %s', (values, expected) => {
  expect(commentSchema.isValidSync(values)).toBe(expected);
});

test.each([
  ['', 'Cordoned off.'],
  ['Called Ola ', 'Called Ola. Cordoned off.'],
  ['Shouted stop!', 'Shouted stop! Cordoned off.'],
])('a preset after %j gives %j', (paragraph, expected) => {
  expect(appendSentence(paragraph, 'Cordoned off')).toBe(expected);
});
