import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {ReviewStatusBadge} from '@components/feedback/ReviewStatusBadge';
import {translatePresetSentences} from '@domain/presets';
import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {listOpenWeeks} from '@redux/time/entryReads';

function OpenWeekRow({item: {week, reasons}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isRejected = reasons.length > 0;
  const destination = getTabDestination(TAB_ROUTES.hours, {
    section: 'week',
    date: week.firstDate,
  });
  return (
    <ListRow
      leading={<AccentIcon icon="clock-outline" accent="hours" />}
      title={t('time.weekHours', {number: week.number})}
      subtitle={
        isRejected
          ? translatePresetSentences(t, reasons.join('\n'))
          : t('time.notSubmittedYet')
      }
      badges={
        <ReviewStatusBadge
          record={{status: isRejected ? 'rejected' : 'draft'}}
        />
      }
      onPress={() => navigation.navigate(...destination)}
    />
  );
}

/** @type {import('@navigation/features').AttentionSource} */
export const openWeeksSource = {
  name: 'openWeeks',
  entities: ['timeEntry'],
  listItems: listOpenWeeks,
  Row: OpenWeekRow,
};
