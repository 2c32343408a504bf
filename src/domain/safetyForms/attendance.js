/** @typedef {import('@api/types').Schemas['SafetyFormSignature']} Signature */

/**
 * @typedef {object} Participant
 * @property {string} id A user id, or the id of an external participant.
 * @property {boolean} isExternal
 * @property {string} [name] A form holds the names of external participants only.
 * @property {string} [employer]
 * @property {'signed' | 'absent' | 'outdated' | 'waiting'} state
 * @property {Signature} [signature] The one on the current content, or else the latest outdated one.
 */

/** @type {Record<Participant['state'], import('@constants/theme').Tone>} */
export const STATE_TONES = {
  signed: 'success',
  absent: 'neutral',
  outdated: 'warning',
  waiting: 'info',
};

export function listParticipantIds({participantIds, externalParticipants}) {
  return [...participantIds, ...externalParticipants.map(({id}) => id)];
}

function getSigningState(form, participantId, signatures) {
  const ownSignatures = signatures.filter(
    ({userId, externalParticipantId, syncState}) =>
      (userId ?? externalParticipantId) === participantId &&
      syncState !== 'failed',
  );
  const currentSignature = ownSignatures.find(
    signature => signature.contentRevisionId === form.contentRevisionId,
  );
  if (currentSignature) {
    return {state: 'signed', signature: currentSignature};
  }
  const signature = ownSignatures.at(-1);
  if (form.absentIds.includes(participantId)) {
    return {state: 'absent', signature};
  }
  return {state: signature ? 'outdated' : 'waiting', signature};
}

/**
 * @param {import('./form').SafetyForm} form
 * @param {Signature[]} signatures Those of `form`, oldest first.
 * @returns {Participant[]} The employees, then the external participants.
 */
export function listParticipants(form, signatures) {
  return [
    ...form.participantIds.map(id => ({id, isExternal: false})),
    ...form.externalParticipants.map(person => ({...person, isExternal: true})),
  ].map(person => ({
    ...person,
    ...getSigningState(form, person.id, signatures),
  }));
}

export function hasSigned(participant) {
  return participant.state === 'signed';
}

export function isAwaitingSignature(participant) {
  return participant.state === 'waiting' || participant.state === 'outdated';
}
