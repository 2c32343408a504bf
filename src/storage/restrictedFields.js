import isEqual from 'fast-deep-equal';

/**
 * The fields that the server ignores, without refusing the write, if the writer's role or
 * the record's status has changed since the save.
 */
const RESTRICTED_FIELDS = {
  deviation: [
    'assigneeId',
    'correctiveAction',
    'description',
    'dueOn',
    'immediateAction',
    'locationText',
    'machineId',
    'photoKeys',
    'projectId',
    'title',
    'type',
  ],
  machine: [
    'dailyTemplateId',
    'hoursMeter',
    'monthlyTemplateId',
    'name',
    'operatorClass',
    'photoKey',
    'requiresInspection',
    'serial',
    'status',
    'type',
    'weeklyTemplateId',
  ],
};

/** The server trims text, and omits some empty values. */
function normalizeValue(value) {
  const trimmed = typeof value === 'string' ? value.trim() : value;
  return !trimmed || trimmed.length === 0 ? null : trimmed;
}

/** Returns those of `fields` whose values differ between the two records. */
export function listDifferingFields(fields, first, second) {
  return fields.filter(
    field =>
      !isEqual(normalizeValue(first[field]), normalizeValue(second[field])),
  );
}

/**
 * @param {import('./RecordReader').RecordReader} reader
 * @param {import('./RecordWriter').Change} change
 * @returns {Promise<string[] | undefined>} Undefined if the entity has no restricted fields.
 */
export async function listChangedRestrictedFields(reader, {entity, record}) {
  const fields = RESTRICTED_FIELDS[entity];
  if (!fields) {
    return undefined;
  }
  const displayed = await reader.getRecord(entity, record.id);
  return listDifferingFields(fields, displayed ?? {}, record);
}
