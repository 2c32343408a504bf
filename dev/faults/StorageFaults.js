const DELETE_FUNCTIONS = ['deletePath', 'removeItem', 'removeMany'];
const WRITE_FUNCTIONS = [
  ...DELETE_FUNCTIONS,
  'downloadFile',
  'executeBatch',
  'moveFile',
  'setItem',
  'setMany',
  'writeBase64',
  'writeTokens',
];

export class InjectedError extends Error {}

/** `readOnly` is storage so full that SQLite cannot even log a delete. */
export const STORAGE_FAULT_KINDS = ['crash', 'crash', 'full', 'readOnly'];

/** Crashes one phone's app, or fills its storage, just before or after a chosen storage write. */
export class StorageFaults {
  /** @param {(kind: string) => void} [onFault] */
  constructor(onFault = () => {}) {
    this.onFault = onFault;
    this.clearFaults();
  }

  /** The fault occurs at boundary number `boundaryCount` from now. Each write has one before it and one after. */
  scheduleFault(kind, boundaryCount) {
    this.scheduledFault = {kind, boundaryCount};
  }

  clearFaults() {
    this.scheduledFault = null;
    /** @type {'writable' | 'full' | 'readOnly'} */
    this.state = 'writable';
  }

  passBoundary(appProcess) {
    if (this.scheduledFault && --this.scheduledFault.boundaryCount === 0) {
      const {kind} = this.scheduledFault;
      this.onFault(kind);
      if (kind === 'crash') {
        appProcess.isRunning = false;
      } else {
        this.state = kind;
      }
    }
  }

  /**
   * Returns `service` as one app process sees it. Once the process has crashed,
   * every call throws and has no effect, so its error handlers cannot clean up.
   *
   * @param {{isRunning: boolean}} appProcess
   */
  wrapService(service, appProcess) {
    const throwIfCrashed = () => {
      if (!appProcess.isRunning) {
        throw new InjectedError('the app has crashed');
      }
    };
    const runWrite = async (name, parameters) => {
      this.passBoundary(appProcess);
      throwIfCrashed();
      const isDelete = DELETE_FUNCTIONS.includes(name);
      if (this.state === 'readOnly' || (this.state === 'full' && !isDelete)) {
        throw new InjectedError('database or disk is full');
      }
      const result = await service[name](...parameters);
      this.passBoundary(appProcess);
      return result;
    };
    const runCall = async (name, parameters) => {
      throwIfCrashed();
      const result = await (WRITE_FUNCTIONS.includes(name)
        ? runWrite(name, parameters)
        : service[name](...parameters));
      throwIfCrashed();
      return result;
    };
    return Object.fromEntries(
      Object.keys(service).map(name => [
        name,
        (...parameters) => runCall(name, parameters),
      ]),
    );
  }
}
