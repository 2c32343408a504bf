import {useTranslation} from 'react-i18next';
import {DeleteButton} from '@components/buttons/DeleteButton';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {
  QueryBoundary,
  RecordBoundary,
} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Columns} from '@components/layout/Stack';
import {LabelledText} from '@components/text/LabelledText';
import {isOverlong} from '@domain/sites/checkIns';
import {formatDistance, getProximity} from '@domain/sites/proximity';
import {useHasRole} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useNow} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {useStayQuery} from '@redux/sites/queries';
import {capitalizeText} from '@translations/formatters';
import {CheckInSyncBanner} from '../checkIn/CheckInSyncBanner';
import {CheckOutButton} from '../checkIn/CheckOutButton';
import {SiteRow} from '../SiteRow';
import {PersonCard} from './PersonCard';
import {describeMethod} from './stayTexts';

function StayCard({checkIn}) {
  const {t} = useTranslation();
  const format = useFormat();
  const site = useRecord('site', checkIn.siteId);
  const supervisor = useRecord('user', checkIn.registeredById);
  const {inAt, outAt, lat} = checkIn;
  const fields = {
    in: format.formatRelativeDateTime(inAt),
    out: outAt ? format.formatRelativeDateTime(outAt) : t('sites.stay.notOut'),
    method: !supervisor && describeMethod(t, checkIn),
    registeredBy: supervisor?.name,
    distance:
      site &&
      lat !== undefined &&
      formatDistance(getProximity(site, checkIn).distanceM, format),
  };
  return (
    <Card>
      {site && <SiteRow isFlush site={site} onPress={undefined} />}
      <Columns>
        {Object.entries(fields)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <LabelledText
              key={name}
              label={t(`sites.stay.${name}`)}
              value={capitalizeText(value)}
            />
          ))}
      </Columns>
    </Card>
  );
}

function Stay({checkIn}) {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const now = useNow();
  const stayQuery = useStayQuery(checkIn);
  const isOpen = !checkIn.outAt;
  return (
    <Screen
      title={t('sites.checkIn.title')}
      actions={
        isSupervisor && (
          <DeleteButton
            entity="checkIn"
            record={checkIn}
            title={t('sites.stay.deleteTitle')}
          />
        )
      }
      footer={isOpen && <CheckOutButton checkIn={checkIn} />}>
      <QueryBoundary query={stayQuery}>
        {({person}) => (
          <ScrollBody>
            <CheckInSyncBanner checkIn={checkIn} />
            {isOpen && isOverlong(checkIn, now) && (
              <Banner
                tone="warning"
                icon="clock-alert-outline"
                message={t('sites.stay.overlong')}
              />
            )}
            <PersonCard person={person} />
            <StayCard checkIn={checkIn} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function StayScreen({route}) {
  const {t} = useTranslation();
  return (
    <RecordBoundary
      entity="checkIn"
      id={route.params.checkInId}
      title={t('sites.checkIn.title')}>
      {checkIn => <Stay checkIn={checkIn} />}
    </RecordBoundary>
  );
}
