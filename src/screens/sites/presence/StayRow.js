import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {isOverlong} from '@domain/sites/checkIns';
import {useNow} from '@hooks/useNow';
import {SITE_ROUTES} from '../routes';
import {CallableRow} from './CallableRow';
import {describeMethod, useArrivalText} from './stayTexts';

/** @param {{stay: import('@domain/sites/crew').Stay}} props */
export function StayRow({stay}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const arrivalText = useArrivalText(stay.inAt);
  const {person} = stay;
  const origin = stay.guestId
    ? [t('sites.people.guestTag'), person.employer].filter(Boolean).join(', ')
    : describeMethod(t, stay);
  const syncBadge = stay.syncState !== 'synced' && (
    <SyncStateBadge record={stay} />
  );
  return (
    <CallableRow person={person}>
      <ListRow
        leading={<Avatar name={person.name} />}
        title={person.name}
        subtitle={`${arrivalText} · ${origin}`}
        trailing={
          isOverlong(stay, now) ? (
            <StatusBadge
              tone="warning"
              icon="clock-alert-outline"
              label={t('sites.now.overlong')}
            />
          ) : (
            syncBadge
          )
        }
        onPress={() =>
          navigation.navigate(SITE_ROUTES.stay, {checkInId: stay.id})
        }
      />
    </CallableRow>
  );
}
