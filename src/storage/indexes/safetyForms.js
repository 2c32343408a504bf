import {toIsoString} from '@domain/calendar';
import {listSearchableTexts} from '@domain/safetyForms/phrases';
import {toSearchText} from '@domain/text';

export const safetyFormIndexes = {
  safetyForm: form => ({
    sortKey: `${form.date} ${toIsoString(form.createdAt)}`,
    userId: form.userId,
    projectId: form.projectId,
    status: form.status,
    kind: form.kind,
    searchText: toSearchText(...listSearchableTexts(form)),
  }),
  safetyFormSignature: signature => ({
    sortKey: toIsoString(signature.signedAt),
    parentId: signature.safetyFormId,
    offlineKey: signature.key,
  }),
};
