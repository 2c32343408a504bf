import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from '../layout/Stack';
import {Button} from './Button';

/** Reject and Approve, side by side where they fit. Other props go to both. */
export function ReviewButtons({onReject, onApprove, ...buttonProps}) {
  const {t} = useTranslation();
  return (
    <Row wraps>
      <Button
        isFlexible
        variant="secondary"
        label={t('review.reject')}
        onPress={onReject}
        style={styles.button}
        {...buttonProps}
      />
      <Button
        isFlexible
        icon="check"
        label={t('review.approve')}
        onPress={onApprove}
        style={styles.button}
        {...buttonProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({button: {minWidth: '40%'}});
