import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {isLockError} from '@domain/review';
import {useFormat} from '@hooks/useFormat';
import {retryItem} from '@redux/outbox';
import {DiscardItemButton} from './DiscardItemButton';
import {PRESENTERS} from './presenters';
import {RecordSummaryRow} from './RecordSummaryRow';

/** @param {{item: import('@storage/Outbox').OutboxItem}} props */
export function FailedItemCard({item}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {formatError} = useFormat();
  const {getEditDestination, useErrorMessage = () => undefined} =
    PRESENTERS[item.entity];
  const message =
    useErrorMessage(item.payload, item.lastError) ??
    formatError(item.lastError);
  const isDelete = item.op === 'delete';
  const isLocked = isLockError(item.lastError);
  const isEditable = Boolean(getEditDestination) && !isDelete && !isLocked;
  return (
    <Card>
      <RecordSummaryRow
        isFlush
        entity={item.entity}
        record={item.payload}
        isDelete={isDelete}
      />
      <AppText variant="captionStrong" color="danger">
        {message}
      </AppText>
      <Row wraps>
        <DiscardItemButton
          isCompact
          isFlexible
          variant={isLocked ? 'primary' : 'secondary'}
          item={item}
        />
        <Button
          isCompact
          isFlexible
          variant={isEditable || isLocked ? 'secondary' : 'primary'}
          label={t('common.retry')}
          onPress={() => dispatch(retryItem(item))}
        />
        {isEditable && (
          <Button
            isCompact
            isFlexible
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate(...getEditDestination(item.payload))
            }
          />
        )}
      </Row>
    </Card>
  );
}
