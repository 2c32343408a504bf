import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Banner} from '@components/feedback/Banner';
import {Form, FormError, SubmitButton} from '@components/forms/Form';
import {getClockAction, isOverlong} from '@domain/sites/checkIns';
import {reference} from '@domain/validation';
import {useFormat} from '@hooks/useFormat';
import {useNow} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {checkInUser} from '@redux/sites/checkIns';
import {useOpenCheckInQuery} from '@redux/sites/queries';
import {
  useRecentProjectsQuery,
  useRunningEntryQuery,
} from '@redux/time/queries';
import {SITE_ROUTES} from '../routes';
import {SiteRow} from '../SiteRow';
import {CheckOutButton} from './CheckOutButton';
import {canStartClock, ClockFields} from './ClockFields';

const schema = yup.object({startsClock: yup.boolean(), jobId: reference});

/** Returns what the sheet offers, or null while loading. It is read once, since saving changes it. */
function useInitialOptions(site) {
  const now = useNow();
  const project = useRecord('project', site.projectId);
  const {data: runningEntry} = useRunningEntryQuery();
  const {data: openCheckIn} = useOpenCheckInQuery();
  const {data: recentProjects} = useRecentProjectsQuery();
  const [options, setOptions] = useState(null);
  const inputs = [project, runningEntry, openCheckIn, recentProjects];
  if (!options && !inputs.includes(undefined)) {
    const isOnSite =
      openCheckIn?.siteId === site.id && !isOverlong(openCheckIn, now);
    setOptions({
      project,
      clockAction: getClockAction(project, runningEntry, now),
      currentStay: isOnSite ? openCheckIn : null,
      lastJob: recentProjects.find(usage => usage.project.id === project?.id)
        ?.job,
    });
  }
  return options;
}

/**
 * The one confirmation that checks in and starts the clock. It opens when mounted. After a
 * check-in the briefing replaces the screen; otherwise `onDismissed` is called.
 *
 * @param {{arrival: import('@redux/sites/checkIns').Arrival, onDismissed: () => void}} props
 */
export function CheckInSheet({arrival, onDismissed}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {formatRelativeDateTime} = useFormat();
  const options = useInitialOptions(arrival.site);
  /** @type {[{checkInId?: string} | null, Function]} */
  const [result, setResult] = useState(null);
  if (!options) {
    return null;
  }
  const {project, clockAction, currentStay, lastJob} = options;
  const isLeaving = currentStay && clockAction === 'running';

  const saveCheckIn = async ({startsClock, projectId, jobId}) => {
    const work = startsClock ? {projectId, jobId} : undefined;
    const checkIn = await dispatch(checkInUser(arrival, work));
    setResult({checkInId: checkIn.id});
  };
  const handleSheetHidden = () =>
    result.checkInId
      ? navigation.replace(SITE_ROUTES.briefing, result)
      : onDismissed();
  return (
    <Form
      initialValues={{
        startsClock: canStartClock(clockAction),
        projectId: arrival.site.projectId,
        jobId: lastJob?.id ?? '',
      }}
      schema={schema}
      onSubmit={saveCheckIn}>
      {({values}) => (
        <BottomSheet
          isVisible={!result}
          title={t('sites.checkIn.title')}
          onClose={() => setResult(current => current ?? {})}
          onHidden={handleSheetHidden}
          footer={
            <>
              <FormError />
              {!isLeaving && (
                <SubmitButton
                  icon={values.startsClock ? 'play' : 'map-marker-check'}
                  label={t(
                    `sites.checkIn.submit.${values.startsClock ? clockAction : 'only'}`,
                  )}
                  disabled={Boolean(result)}
                />
              )}
              {currentStay && (
                <CheckOutButton
                  checkIn={currentStay}
                  variant={isLeaving ? 'primary' : 'secondary'}
                  onCheckedOut={() => setResult({})}
                />
              )}
            </>
          }>
          <SiteRow isFlush site={arrival.site} onPress={undefined} />
          {currentStay && (
            <Banner
              tone="success"
              icon="map-marker-check-outline"
              message={t('sites.checkIn.alreadyHere', {
                time: formatRelativeDateTime(currentStay.inAt),
              })}
            />
          )}
          <ClockFields clockAction={clockAction} project={project} />
        </BottomSheet>
      )}
    </Form>
  );
}
