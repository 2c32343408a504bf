import {isDeepStrictEqual} from 'node:util';

function toPlainValue(value) {
  return JSON.parse(JSON.stringify(value));
}

/** Checks that screens show each unsent write, marked as pending or failed. */
export async function checkOutboxIsDisplayed(phone) {
  const violations = [];
  for (const {entity, op, payload, lastError} of phone.listLatestItems()) {
    const syncState = lastError ? 'failed' : 'pending';
    const expected = op === 'delete' ? null : {...payload, syncState};
    const displayed = await phone.workspace.reader.getRecord(
      entity,
      payload.id,
    );
    if (!isDeepStrictEqual(displayed, toPlainValue(expected))) {
      violations.push(
        `${phone.name} does not display its unsent ${entity} ${payload.id}`,
      );
    }
  }
  return violations;
}

/** Checks that the phone displays exactly `serverRecords`, apart from its failed items. */
export async function checkAgreement(phone, serverRecords) {
  const rows = await phone.database.queryRows(
    'SELECT DISTINCT entity FROM records',
  );
  const displayedRecords = new Map();
  for (const {entity} of rows) {
    for (const record of await phone.workspace.reader.listRecords({entity})) {
      displayedRecords.set(`${entity}/${record.id}`, record);
    }
  }
  const keys = new Set([...serverRecords.keys(), ...displayedRecords.keys()]);
  const violations = [];
  for (const {entity, payload, lastError} of phone.listLatestItems()) {
    keys.delete(`${entity}/${payload.id}`);
    if (!lastError) {
      violations.push(`${phone.name} never sends ${entity} ${payload.id}`);
    }
  }
  for (const key of keys) {
    const displayed = displayedRecords.get(key);
    const expected = {...serverRecords.get(key), syncState: 'synced'};
    if (!isDeepStrictEqual(displayed, expected)) {
      violations.push(
        `${phone.name} displays ${key} as ${JSON.stringify(displayed)}, ` +
          `and the server has ${JSON.stringify(serverRecords.get(key))}`,
      );
    }
  }
  return violations;
}
