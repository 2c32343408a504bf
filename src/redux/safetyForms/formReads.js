import {
  isAwaitingSignature,
  listParticipants,
} from '@domain/safetyForms/attendance';
import {groupBy} from '@utils/collections';

const RECENT_DRAFT_COUNT = 100;

function listSignatures(reader, formIds) {
  return reader.listRecords({entity: 'safetyFormSignature', parentId: formIds});
}

/**
 * Resolves to the participants of `form` with their names. A signature's `signerName` takes
 * precedence over the current name.
 *
 * @param {import('@storage/RecordReader').RecordReader} reader
 * @returns {Promise<import('@domain/safetyForms/attendance').Participant[]>}
 */
export async function readParticipants(reader, form) {
  const signatures = await listSignatures(reader, [form.id]);
  const users = await reader.listRecords({
    entity: 'user',
    id: form.participantIds,
  });
  const namesById = new Map(users.map(user => [user.id, user.name]));
  return listParticipants(form, signatures).map(participant => ({
    ...participant,
    name:
      participant.signature?.signerName ??
      participant.name ??
      namesById.get(participant.id),
  }));
}

/** Resolves to the drafts that `userId` has yet to sign, newest first, of the company's latest 100. */
export async function listFormsAwaitingSignature(reader, userId) {
  const drafts = await reader.listRecords({
    entity: 'safetyForm',
    status: 'draft',
    isDescending: true,
    limit: RECENT_DRAFT_COUNT,
  });
  const forms = drafts.filter(form => form.participantIds.includes(userId));
  const signatures = await listSignatures(
    reader,
    forms.map(form => form.id),
  );
  const signaturesByFormId = groupBy(
    signatures,
    signature => signature.safetyFormId,
  );
  return forms.filter(form =>
    listParticipants(form, signaturesByFormId.get(form.id) ?? []).some(
      participant =>
        participant.id === userId && isAwaitingSignature(participant),
    ),
  );
}
