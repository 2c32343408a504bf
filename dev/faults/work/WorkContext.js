import {getOsloDate, toIsoString} from '@domain/calendar';
import {getMimeType} from '@domain/media';
import {hasRole} from '@domain/roles';
import {createDataUri} from '../../fakes/files';
import {ENTITIES} from './entities';

const FILE_SIGNATURES = {
  jpg: '\xff\xd8\xff\xe0',
  png: '\x89PNG\r\n\x1a\n',
  pdf: '%PDF-1.7\n',
};

/** The user's role or the phone's records do not allow the chosen action. */
export class UnavailableActionError extends Error {}

/** What one user sees and can attach while taking one action. */
export class WorkContext {
  /** @param {import('../Simulation').Simulation} simulation */
  constructor(simulation, workspace, user) {
    this.simulation = simulation;
    this.random = simulation.random;
    this.workspace = workspace;
    this.user = user;
    this.now = workspace.services.clock.now();
    this.time = toIsoString(this.now);
    this.today = getOsloDate(this.now);
  }

  requireRole(role) {
    if (!hasRole(this.user, role)) {
      throw new UnavailableActionError();
    }
  }

  /** Returns the name of an entity that the user may write and `isEligible` selects. */
  pickEntity(isEligible) {
    return this.random.drawWeighted(
      Object.entries(ENTITIES)
        .filter(([, {role = 'worker'}]) => hasRole(this.user, role))
        .filter(([, definition]) => isEligible(definition))
        .map(([entity, {weight = 1}]) => [weight, entity]),
    );
  }

  async pickRecord(entity, isEligible = () => true) {
    const records = await this.workspace.reader.listRecords({entity});
    const record = this.random.drawElement(
      this.simulation.ledger.sortRecords(records.filter(isEligible)),
    );
    if (!record) {
      throw new UnavailableActionError();
    }
    return record;
  }

  async pickId(entity) {
    return (await this.pickRecord(entity)).id;
  }

  createNumber() {
    return ++this.simulation.lastMarkerNumber;
  }

  createMarker(entity) {
    return ENTITIES[entity].getMarker(this.createNumber());
  }

  /** Attaches a file with unique content, and resolves to its key. */
  async addFile(extension) {
    const text = `${FILE_SIGNATURES[extension]} file ${this.createNumber()}`;
    const content = Buffer.from(text, 'latin1');
    const mimeType = getMimeType(extension);
    const key = await this.workspace.media.addPickedFile({
      uri: createDataUri(content, mimeType),
      mimeType,
      sizeBytes: content.length,
    });
    this.simulation.ledger.contentsByMediaKey.set(key, content);
    return key;
  }
}
