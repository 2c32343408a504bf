/**
 * Everything that the app needs from the phone. `index.js` passes the adapters of `src/device/`.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {(url: string) => WebSocket} openWebSocket
 * @property {{now: () => number}} clock Milliseconds since the epoch.
 * @property {(name: string) => Promise<Database>} openDatabase
 * @property {(name: string) => KeyValueStore} openKeyValueStore
 * @property {Keychain} keychain
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe}} network
 *   Reports the current state, then each change.
 * @property {{subscribe: (listener: (isActive: boolean) => void) => Unsubscribe}} appState
 *   Reports each move to the foreground or background.
 * @property {() => Promise<void>} hideLaunchScreen
 * @property {() => string[]} getLanguageCodes The phone's languages, preferred first.
 * @property {Permissions} permissions
 * @property {{getPosition: () => Promise<Position>}} location Rejects without a fix.
 * @property {PushService} push
 * @property {FileService} files
 * @property {Pickers} pickers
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
 * @typedef {object} ShareService Each function resolves to false if the user cancels. Android
 *   cannot tell a cancellation from a success, and always resolves to true.
 * @property {(file: {fileName: string, mimeType: string, text: string}) => Promise<boolean>} shareText
 * @property {(file: {fileName: string, mimeType: string, base64: string}) => Promise<boolean>} shareBytes
 *   Shares the exact bytes. A conversion to text would lose a byte order mark.
 * @property {(file: {fileName: string, mimeType: string, path: string}) => Promise<boolean>} shareStoredFile
 *   Shares a file of the `FileService`, and removes it from `path`.
 * @property {(document: {fileName: string, html: string}) => Promise<boolean>} sharePdf
 *   Prints `html` to an A4 PDF. `fileName` has no extension.
 */

/**
 * Paths are relative to the app's private directory, which iOS moves on update.
 *
 * @typedef {object} FileService
 * @property {(path: string) => Promise<string>} getUri
 * @property {(path: string) => Promise<number>} getSize In bytes, or 0 if the file does not exist.
 * @property {(path: string) => Promise<string>} readText
 * @property {(path: string) => Promise<string>} readBase64
 * @property {(path: string, base64: string) => Promise<void>} writeBase64
 * @property {(uri: string, path: string) => Promise<void>} moveFile
 * @property {(path: string) => Promise<void>} deletePath Deletes a file or directory, if it exists.
 * @property {() => Promise<void>} deleteCachedFiles Deletes the app's copies of shared files and picked documents.
 * @property {(request: Transfer & {method: string, uri: string}) => Promise<{status: number, text: string}>} uploadFile
 * @property {(request: Transfer & {path: string}) => Promise<{status: number, headers: Headers}>} downloadFile
 *   Writes the response body to `path`, whatever the status.
 */

/** @typedef {{url: string, headers: object, signal: AbortSignal, onProgress: (fraction: number) => void}} Transfer */
/** @typedef {{uri: string, name: string, mimeType: string, sizeBytes: number}} PickedFile */

/**
 * Photos have a long edge of at most 1600 px. If the user cancels, the result is empty or null.
 *
 * @typedef {object} Pickers
 * @property {() => Promise<PickedFile[]>} takePhoto
 * @property {(maxCount: number) => Promise<PickedFile[]>} choosePhotos
 * @property {(kind: 'pdf' | 'spreadsheet') => Promise<PickedFile | null>} chooseDocument
 */

/**
 * @typedef {object} NativeComponents
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker Open while mounted.
 * @property {import('react').ComponentType<{label: string, penColor: string, onChange: (pngBase64: string) => void}>} SignaturePad
 *   Fills its parent, and reports the drawing after each stroke.
 * @property {import('react').ComponentType<{isActive: boolean, onScan: (code: string) => void, onError: (error: Error) => void}>} QrScanner
 *   Covers its parent, and reports a code on every frame that shows one. It needs camera permission.
 * @property {import('react').ComponentType<{uri: string, label: string, onError: (error: Error) => void}>} PdfViewer
 */

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value YYYY-MM-DD or HH:mm.
 * @property {(value: string | null) => void} onClose Receives null if the user cancels.
 */

export {};
