import {Mutex} from 'async-mutex';
import {ALERT_ID_PREFIX, listAlerts} from '@domain/certificates/alerts';
import {createJsonStore} from '@storage/jsonStore';
import {replaceReminders} from '../reminders';

const PLANNED_INSTANTS_KEY = 'certificateAlertInstants';

// Each call reads the instants that the previous call planned.
const mutex = new Mutex();

/**
 * Makes the alerts of `certificates` the only scheduled certificate alerts.
 *
 * @param {(alert: import('@domain/certificates/alerts').Alert) => string} formatAlert
 */
export const scheduleCertificateAlerts =
  (certificates, formatAlert) =>
  (dispatch, _getState, {services, workspace}) =>
    mutex.runExclusive(async () => {
      const store = createJsonStore(workspace.store);
      const alerts = listAlerts(
        certificates,
        services.clock.now(),
        (await store.readValue(PLANNED_INSTANTS_KEY)) ?? {},
      );
      await dispatch(
        replaceReminders(
          `${ALERT_ID_PREFIX}/`,
          alerts.map(alert => ({...alert, text: formatAlert(alert)})),
        ),
      );
      await store.writeValue(
        PLANNED_INSTANTS_KEY,
        Object.fromEntries(alerts.map(({id, instant}) => [id, instant])),
      );
    });
