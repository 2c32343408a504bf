/**
 * Everything that the app needs from the phone. `index.js` passes the adapters of `src/device/`.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {{now: () => number}} clock Milliseconds since the epoch.
 * @property {(name: string) => Promise<Database>} openDatabase
 * @property {(name: string) => KeyValueStore} openKeyValueStore
 * @property {Keychain} keychain
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe}} network
 *   Reports the current state, then each change.
 * @property {{subscribe: (listener: (isActive: boolean) => void) => Unsubscribe}} appState
 *   Reports each move to the foreground or background.
 * @property {() => string[]} getLanguageCodes The phone's languages, preferred first.
 * @property {Permissions} permissions
 * @property {{getPosition: () => Promise<Position>}} location Rejects without a fix.
 * @property {PushService} push
 * @property {ShareService} share
 * @property {NativeComponents} components
 */

/** @typedef {() => void} Unsubscribe */
/** @typedef {[sql: string, parameters?: unknown[]]} Statement */
/** @typedef {{lat: number, lng: number, accuracyM: number}} Position */
/** @typedef {import('@react-native-async-storage/async-storage').AsyncStorage} KeyValueStore */
/** @typedef {import('@api/types').Schemas['Tokens']} Tokens */

/**
 * @typedef {object} Database
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} queryRows
 * @property {(statements: Statement[]) => Promise<void>} executeBatch Commits all or nothing.
 * @property {() => Promise<void>} deleteDatabase
 */

/**
 * @typedef {object} Keychain
 * @property {(userId: string) => Promise<Tokens | null>} readTokens
 * @property {(userId: string, tokens: Tokens) => Promise<void>} writeTokens
 * @property {(userId: string) => Promise<void>} deleteTokens
 */

/**
 * @typedef {object} Permissions
 * @property {(name: 'camera' | 'location') => Promise<boolean>} isGranted
 * @property {(name: 'camera' | 'location') => Promise<boolean>} requestPermission
 *   Prompts unless the user has already decided.
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<string | null>} getToken Null, since no push vendor is used.
 * @property {(listener: (message: {id: string}) => void) => Unsubscribe} onMessage
 *   Reports each notification that the user taps.
 * @property {(id: string, date: Date, text: string) => Promise<void>} scheduleLocal
 *   Replaces the notification with the same id. One whose date has passed is shown at once.
 * @property {(id: string) => Promise<void>} cancelLocal
 * @property {() => Promise<string[]>} listScheduledIds
 */

/**
 * @typedef {object} ShareService Each function resolves to false if the user cancels.
 * @property {(file: {fileName: string, mimeType: string, text: string}) => Promise<boolean>} shareText
 */

/**
 * @typedef {object} NativeComponents
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker Open while mounted.
 */

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value YYYY-MM-DD or HH:mm.
 * @property {(value: string | null) => void} onClose Receives null if the user cancels.
 */

export {};
