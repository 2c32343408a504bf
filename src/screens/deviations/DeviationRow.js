import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {getOsloDate} from '@domain/calendar';
import {isOverdue} from '@domain/deviations/deviation';
import {translatePresetTitle} from '@domain/presets';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {TYPE_APPEARANCES} from './appearances';
import {DeviationStatusBadge, OverdueBadge} from './DeviationStatusBadge';
import {getDeviationDestination} from './routes';

/** Other props go to `ListRow`. */
export function DeviationRow({deviation, ...rowProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeDate} = useFormat();
  const today = useToday();
  const details = [
    t(`deviations.types.${deviation.type}`),
    deviation.locationText,
    formatRelativeDate(getOsloDate(deviation.occurredAt)),
  ];
  return (
    <ListRow
      leading={<AccentIcon {...TYPE_APPEARANCES[deviation.type]} />}
      title={translatePresetTitle(t, deviation.title)}
      subtitle={joinTexts(details)}
      badges={
        isOverdue(deviation, today) ? (
          <OverdueBadge />
        ) : (
          <DeviationStatusBadge status={deviation.status} />
        )
      }
      onPress={() =>
        navigation.navigate(...getDeviationDestination(deviation.id))
      }
      {...rowProps}
    />
  );
}
