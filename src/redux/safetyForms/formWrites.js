import {AppError} from '@domain/AppError';
import {toIsoString} from '@domain/calendar';
import {hasSigned} from '@domain/safetyForms/attendance';
import {findFinalizationError} from '@domain/safetyForms/finalization';
import {isFinal} from '@domain/safetyForms/form';
import {applyFormValues} from '@domain/safetyForms/formValues';
import {createId} from '@utils/ids';
import {saveRecord} from '../records';
import {readParticipants} from './formReads';

/** Saves what `buildRecord` makes of the stored form, which is null if there is none. */
const writeForm =
  (formId, buildRecord) =>
  (_dispatch, _getState, {workspace, services}) =>
    workspace.writer.saveChanges(async () => {
      const {reader, userId} = workspace;
      const storedForm = await reader.getRecord('safetyForm', formId);
      if (storedForm && isFinal(storedForm)) {
        throw new AppError('record_locked', `safetyForm ${formId} is final`);
      }
      const now = toIsoString(services.clock.now());
      const record = await buildRecord(storedForm, {reader, userId, now});
      return [{entity: 'safetyForm', record}];
    });

/** Saves the editor's `values` as a draft. */
export const saveForm = values =>
  writeForm(values.id, (storedForm, {userId, now}) => ({
    userId,
    createdAt: now,
    ...applyFormValues(storedForm, values),
  }));

export const setAbsence = (formId, participantId, isAbsent) =>
  writeForm(formId, form => {
    const otherIds = form.absentIds.filter(id => id !== participantId);
    const absentIds = isAbsent ? [...otherIds, participantId] : otherIds;
    return {...form, absentIds, status: 'draft'};
  });

/**
 * @param {import('@domain/safetyForms/form').SafetyForm} displayedForm The form as the signer read it.
 * @param {import('@domain/safetyForms/attendance').Participant} participant
 * @param {string} key The media key of the signature.
 */
export const signForm =
  (displayedForm, participant, key) =>
  (dispatch, _getState, {workspace, services}) =>
    dispatch(
      saveRecord('safetyFormSignature', {
        id: createId(),
        safetyFormId: displayedForm.id,
        contentRevisionId: displayedForm.contentRevisionId,
        [participant.isExternal ? 'externalParticipantId' : 'userId']:
          participant.id,
        key,
        signedAt: toIsoString(services.clock.now()),
        signerName: participant.name,
        collectedById: workspace.userId,
      }),
    );

/** Rejects with an `AppError` if the form is incomplete, or its content is no longer that of `displayedForm`. */
export const finalizeForm = displayedForm =>
  writeForm(displayedForm.id, async (form, {reader, userId, now}) => {
    if (form?.contentRevisionId !== displayedForm.contentRevisionId) {
      throw new AppError(
        'content_changed',
        `contentRevisionId is no longer ${displayedForm.contentRevisionId}`,
      );
    }
    const participants = await readParticipants(reader, form);
    const error = findFinalizationError(form, participants);
    if (error) {
      throw new AppError(error.code, `safetyForm ${form.id} is incomplete`);
    }
    return {
      ...form,
      status: 'final',
      finalizedAt: now,
      finalizedById: userId,
      // Referring to the signatures keeps this write in the outbox until they have been sent.
      finalSignatureIds: participants
        .filter(hasSigned)
        .map(({signature}) => signature.id),
    };
  });
