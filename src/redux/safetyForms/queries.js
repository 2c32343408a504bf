import {defineLocalQuery} from '../queries';
import {readParticipants} from './formReads';

/** Takes a form id. Its data is the result of `readParticipants`. */
export const useParticipantsQuery = defineLocalQuery(
  'safetyFormParticipants',
  ['safetyForm', 'safetyFormSignature', 'user'],
  async ({reader}, formId) => {
    const form = await reader.getRecord('safetyForm', formId);
    return form ? readParticipants(reader, form) : [];
  },
);
