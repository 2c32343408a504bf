/** Implements the two sync calls and the lock on approved time entries. It has no accounts or validation. */
export class InMemoryServer {
  constructor() {
    this.version = 0;
    /** `{entity, id, version, record}` by entity and id. `record` is absent in a tombstone. */
    this.rows = new Map();
    this.outcomesByItemId = new Map();
  }

  /** Has the signature of `fetch`. */
  async handleRequest(request) {
    const {pathname, searchParams} = new URL(request.url);
    if (request.method === 'POST' && pathname === '/sync/push') {
      const {items} = await request.json();
      return Response.json({results: this.pushItems(items)});
    }
    if (request.method === 'GET' && pathname === '/sync') {
      return Response.json(this.pullChanges(Number(searchParams.get('since'))));
    }
    const error = {code: 'not_found', message: `no route matches ${pathname}`};
    return Response.json({error}, {status: 404});
  }

  listRecords(entity) {
    return this.pullChanges(0).changes[entity]?.records ?? [];
  }

  storeRecord(entity, record) {
    const version = ++this.version;
    const {id} = record;
    this.rows.set(`${entity}/${id}`, {
      entity,
      id,
      version,
      record: {...record, version},
    });
  }

  deleteRecord(entity, id) {
    this.rows.set(`${entity}/${id}`, {entity, id, version: ++this.version});
  }

  getRecord(entity, id) {
    return this.rows.get(`${entity}/${id}`)?.record;
  }

  pushItems(items) {
    for (const item of items.filter(({id}) => !this.outcomesByItemId.has(id))) {
      this.outcomesByItemId.set(item.id, this.applyItem(item));
    }
    return items.map(({id, entity, payload}) => ({
      id,
      ...this.outcomesByItemId.get(id),
      record: this.getRecord(entity, payload.id),
    }));
  }

  applyItem({entity, op, payload}) {
    if (
      entity === 'timeEntry' &&
      this.getRecord(entity, payload.id)?.status === 'approved'
    ) {
      const message = `timeEntry ${payload.id} is approved`;
      return {status: 409, error: {code: 'record_approved', message}};
    }
    if (op === 'delete') {
      this.deleteRecord(entity, payload.id);
    } else {
      this.storeRecord(entity, payload);
    }
    return {status: 200};
  }

  pullChanges(sinceVersion) {
    const changes = {};
    for (const {entity, id, version, record} of this.rows.values()) {
      if (version > sinceVersion) {
        changes[entity] ??= {records: [], deletedIds: []};
        if (record) {
          changes[entity].records.push(record);
        } else {
          changes[entity].deletedIds.push(id);
        }
      }
    }
    return {changes, cursor: String(this.version), hasMore: false};
  }
}
