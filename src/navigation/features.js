import {administrationFeature} from '@screens/administration/feature';
import {approvalFeature} from '@screens/approval/feature';
import {certificatesFeature} from '@screens/certificates/feature';
import {checklistsFeature} from '@screens/checklists/feature';
import {chemicalsFeature} from '@screens/chemicals/feature';
import {deviationsFeature} from '@screens/deviations/feature';
import {inspectionFeature} from '@screens/inspection/feature';
import {machinesFeature} from '@screens/machines/feature';
import {notificationsFeature} from '@screens/notifications/feature';
import {payrollFeature} from '@screens/payroll/feature';
import {privacyFeature} from '@screens/privacy/feature';
import {projectsFeature} from '@screens/projects/feature';
import {safetyFeature} from '@screens/safety/feature';
import {safetyFormsFeature} from '@screens/safetyForms/feature';
import {settingsFeature} from '@screens/settings/feature';
import {sitesFeature} from '@screens/sites/feature';
import {timeFeature} from '@screens/time/feature';
import {tripsFeature} from '@screens/trips/feature';

/**
 * What a feature adds to the app. Every member is optional.
 *
 * @typedef {object} Feature
 * @property {Record<string, import('react').ComponentType>} [screens] Stack screens by route name.
 * @property {Tab} [tab]
 * @property {Tile[]} [tiles]
 * @property {import('react').ComponentType[]} [homeActions] Buttons under the clock on Home.
 * @property {import('react').ComponentType[]} [homeSections] Shown above "Needs your attention".
 * @property {AttentionSource[]} [attentionSources]
 * @property {Record<string, RecordPresenter>} [recordPresenters] By entity.
 * @property {import('react').ComponentType[]} [backgroundTasks] Mounted while signed in. They render nothing.
 * @property {Record<string, (recordId: string) => Destination>} [notificationRoutes]
 *   By the prefix of a notification id, which has the form `<prefix>/<recordId>[/<suffix>]`.
 */

/** @typedef {[routeName: string, params?: object, options?: object]} Destination The arguments of `navigate`. */

/**
 * @typedef {object} Tab
 * @property {string} route
 * @property {string} labelKey
 * @property {string} icon
 * @property {string} activeIcon
 * @property {import('react').ComponentType} Component
 */

/**
 * @typedef {object} Tile
 * @property {string} labelKey
 * @property {string} icon
 * @property {keyof typeof import('@constants/theme').ACCENTS} accent
 * @property {Destination} destination
 * @property {'modules' | 'administration' | 'account'} section Its section on More.
 * @property {'supervisor' | 'admin'} [minimumRole]
 * @property {boolean} [isOnHome]
 */

/**
 * Supplies rows to "Needs your attention".
 *
 * @typedef {object} AttentionSource
 * @property {string} name
 * @property {string[]} entities `listItems` runs again when one of these changes.
 * @property {(workspace: import('@sync/Workspace').Workspace, context: {user: object, today: string}) => Promise<{id: string}[]>} listItems
 * @property {import('react').ComponentType<{item: object}>} Row Renders a `ListRow`.
 */

/**
 * Shows a record of one entity on the Sync screen.
 *
 * @typedef {object} RecordPresenter
 * @property {string} icon
 * @property {keyof typeof import('@constants/theme').ACCENTS} accent
 * @property {(record: object) => {title: string, subtitle?: string, details?: string[]}} useDescription
 *   `details` are the lines that tell two versions of the record apart.
 * @property {(record: object, error: object) => string | undefined} [useErrorMessage]
 *   Returns a more specific message than the translation of the error's code.
 * @property {(record: object) => Destination} [getEditDestination]
 */

/** @type {Feature[]} In the order of their tabs, tiles and attention rows. */
const FEATURES = [
  timeFeature,
  approvalFeature,
  safetyFeature,
  deviationsFeature,
  checklistsFeature,
  safetyFormsFeature,
  machinesFeature,
  sitesFeature,
  tripsFeature,
  chemicalsFeature,
  certificatesFeature,
  payrollFeature,
  projectsFeature,
  inspectionFeature,
  administrationFeature,
  notificationsFeature,
  settingsFeature,
  privacyFeature,
];

/** Concatenates one list member, such as `tiles`, of every feature. */
export function listFromFeatures(member) {
  return FEATURES.flatMap(feature => feature[member] ?? []);
}

/** Merges one keyed member, such as `screens`, of every feature. */
export function mergeFromFeatures(member) {
  return Object.assign({}, ...listFromFeatures(member));
}
