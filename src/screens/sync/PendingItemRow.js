import {useTranslation} from 'react-i18next';
import {useFormat} from '@hooks/useFormat';
import {RecordSummaryRow} from './RecordSummaryRow';

/** @param {{item: import('@storage/Outbox').OutboxItem}} props */
export function PendingItemRow({item}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  return (
    <RecordSummaryRow
      entity={item.entity}
      record={item.payload}
      isDelete={item.op === 'delete'}
      subtitle={t('sync.savedAt', {
        time: formatRelativeDateTime(item.modifiedAt),
      })}
    />
  );
}
