import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {isOverlong} from '@domain/sites/checkIns';
import {joinTexts} from '@domain/text';
import {useNow} from '@hooks/useNow';
import {SITE_ROUTES} from '../routes';
import {CallableRow} from './CallableRow';
import {describeMethod, useArrivalText} from './stayTexts';
import {SubtitleWarning} from './SubtitleWarning';

function StayWarning({stay}) {
  const {t} = useTranslation();
  const now = useNow();
  if (stay.syncState !== 'synced') {
    const isFailed = stay.syncState === 'failed';
    return (
      <SubtitleWarning
        tone={isFailed ? 'danger' : 'warning'}
        icon={isFailed ? 'cloud-alert-outline' : 'cloud-upload-outline'}
        text={t(`syncStates.${stay.syncState}`)}
      />
    );
  }
  return isOverlong(stay, now) ? (
    <SubtitleWarning
      icon="clock-alert-outline"
      text={t('sites.now.overlong')}
    />
  ) : null;
}

/** @param {{stay: import('@domain/sites/crew').Stay}} props */
export function StayRow({stay}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const arrivalText = useArrivalText(stay.inAt);
  const {person} = stay;
  const origin = stay.guestId
    ? joinTexts([t('sites.people.guestTag'), person.employer], ', ')
    : describeMethod(t, stay);
  return (
    <CallableRow person={person}>
      <ListRow
        leading={<Avatar name={person.name} />}
        title={person.name}
        subtitle={
          <>
            {joinTexts([arrivalText, origin])}
            <StayWarning stay={stay} />
          </>
        }
        trailing={null}
        onPress={() =>
          navigation.navigate(SITE_ROUTES.stay, {checkInId: stay.id})
        }
      />
    </CallableRow>
  );
}
