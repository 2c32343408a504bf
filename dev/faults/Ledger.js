import {randomUUID} from 'node:crypto';

/**
 * What a user asks the app to save.
 *
 * @typedef {object} Intent
 * @property {string} entity
 * @property {object} [base] The displayed record, unless a new one is created.
 * @property {object} [fields] Values that the server may normalize.
 * @property {object} [expected] Values that the server must store as they are.
 * @property {object} [marker] Like `expected`, with values that no other write has.
 * @property {boolean} [isDelete]
 * @property {boolean} [isReview]
 */

/**
 * @typedef {Intent & {
 *   number: number,
 *   phone: import('./SimulatedPhone').SimulatedPhone,
 *   record: object,
 *   parent?: Write,
 *   outcome?: 'succeeded' | 'failed' | 'crashed',
 *   shownAs?: string,
 * }} Write `parent` is the unsent write that the user edited further.
 */

/** The simulation's own account of what users saved and were shown. */
export class Ledger {
  constructor() {
    /** @type {Write[]} */
    this.writes = [];
    this.contentsByMediaKey = new Map();
    /** `{phone, recordId}` for each failed item and notice that a user has seen. */
    this.shownProblems = [];
  }

  /** The record carries `writeNumber`, which the outbox and notices keep and the server drops. */
  addWrite(phone, intent) {
    const {base, fields, expected, marker} = intent;
    const number = this.writes.length;
    const write = {
      ...intent,
      number,
      phone,
      parent: this.writes[base?.writeNumber],
      record: {
        id: randomUUID(),
        ...base,
        ...fields,
        ...expected,
        ...marker,
        writeNumber: number,
      },
    };
    this.writes.push(write);
    return write;
  }

  /** A save that a crash interrupted counts as saved if the restarted app lists it. */
  resolveCrashedWrites(phone) {
    const numbers = phone.workspace.outbox
      .listItems()
      .filter(item => !item.resend)
      .map(item => item.payload.writeNumber);
    for (const write of this.writes) {
      if (write.phone === phone && write.outcome === 'crashed') {
        write.outcome = numbers.includes(write.number) ? 'succeeded' : 'failed';
      }
    }
  }

  /** @param {string} kind `failed`, or the kind of a notice. */
  markShown(phone, record, kind) {
    this.shownProblems.push({phone, recordId: record.id});
    const write = this.writes[record.writeNumber];
    if (write && kind !== 'replaced') {
      write.shownAs = kind;
    }
  }

  /** Ids are random, so records are ordered by their first write to make choices repeatable. */
  sortRecords(records) {
    const getIndex = ({id}) =>
      this.writes.findIndex(write => write.record.id === id);
    return records.toSorted(
      (first, second) => getIndex(first) - getIndex(second),
    );
  }
}
