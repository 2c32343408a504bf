import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useFormat} from '@hooks/useFormat';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {discardItem, retryItem} from '@redux/outbox';
import {PRESENTERS} from './presenters';
import {RecordSummaryRow} from './RecordSummaryRow';

/** @param {{item: import('@storage/Outbox').OutboxItem}} props */
export function FailedItemCard({item}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {formatError} = useFormat();
  const {getEditDestination, useErrorMessage = () => undefined} =
    PRESENTERS[item.entity];
  const message =
    useErrorMessage(item.payload, item.lastError) ??
    formatError(item.lastError);
  const isDelete = item.op === 'delete';
  const isEditable = Boolean(getEditDestination) && !isDelete;

  const confirmDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardItem(item));
    }
  };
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
        <Button
          isCompact
          isFlexible
          variant="secondary"
          label={t('common.discard')}
          onPress={confirmDiscard}
        />
        <Button
          isCompact
          isFlexible
          variant={isEditable ? 'secondary' : 'primary'}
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
