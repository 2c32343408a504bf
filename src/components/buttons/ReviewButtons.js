import {useTranslation} from 'react-i18next';
import {Columns} from '../layout/Stack';
import {Button} from './Button';

/** Reject and Approve, side by side. Other props go to both. */
export function ReviewButtons({onReject, onApprove, ...buttonProps}) {
  const {t} = useTranslation();
  return (
    <Columns gap="sm">
      <Button
        variant="secondary"
        label={t('review.reject')}
        onPress={onReject}
        {...buttonProps}
      />
      <Button
        icon="check"
        label={t('review.approve')}
        onPress={onApprove}
        {...buttonProps}
      />
    </Columns>
  );
}
