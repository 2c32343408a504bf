import {listParticipants} from './attendance';

const FORM = {
  contentRevisionId: 'second',
  participantIds: ['kari'],
  externalParticipants: [],
  absentIds: [],
};
const CURRENT = {userId: 'kari', contentRevisionId: 'second'};
const OUTDATED = {userId: 'kari', contentRevisionId: 'first'};

test('a signature on an earlier revision is kept and outdated', () => {
  expect(listParticipants(FORM, [OUTDATED])).toMatchObject([
    {state: 'outdated', signature: OUTDATED},
  ]);
});

test('a current signature counts although an outdated one is later', () => {
  expect(listParticipants(FORM, [CURRENT, OUTDATED])).toMatchObject([
    {state: 'signed', signature: CURRENT},
  ]);
});

test('a signature counts although its signer was marked absent', () => {
  expect(
    listParticipants({...FORM, absentIds: ['kari']}, [CURRENT]),
  ).toMatchObject([{state: 'signed'}]);
});

test('a signature that the server refused does not count', () => {
  expect(
    listParticipants(FORM, [{...CURRENT, syncState: 'failed'}]),
  ).toMatchObject([{state: 'waiting'}]);
});

test('the signature of an external participant counts for nobody else', () => {
  const form = {...FORM, externalParticipants: [{id: 'per', name: 'Per Holm'}]};
  const signature = {externalParticipantId: 'per', contentRevisionId: 'second'};

  expect(listParticipants(form, [signature])).toMatchObject([
    {id: 'kari', state: 'waiting'},
    {id: 'per', state: 'signed'},
  ]);
});
