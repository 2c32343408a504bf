import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {Icon} from '@components/text/Icon';
import {getOsloTime} from '@domain/calendar';
import {joinTexts} from '@domain/text';
import {CallableRow} from '../presence/CallableRow';
import {useArrivalText} from '../presence/stayTexts';

/**
 * A person in a roll call. Other props go to `ListRow`. With `onPress` a toggle changes only the icon,
 * so that the rows below keep their position.
 */
export function RollCallRow({person, ...rowProps}) {
  const {t} = useTranslation();
  const {name, employer, inAt, accountedAt} = person;
  const arrivalText = useArrivalText(inAt);
  const isResult = !rowProps.onPress;
  const statusText =
    isResult && accountedAt
      ? t('sites.rollCall.accountedAt', {time: getOsloTime(accountedAt)})
      : arrivalText;
  const missingIcon = isResult ? 'alert-circle' : 'circle-outline';
  return (
    <CallableRow person={person}>
      <ListRow
        leading={
          <Icon
            name={accountedAt ? 'check-circle' : missingIcon}
            color={accountedAt ? 'success' : 'danger'}
            size={38}
          />
        }
        title={name}
        subtitle={joinTexts([statusText, employer])}
        trailing={null}
        {...rowProps}
      />
    </CallableRow>
  );
}
