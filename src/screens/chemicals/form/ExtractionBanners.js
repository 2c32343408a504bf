import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {listEmptyFields} from '@domain/chemicals/chemicalForm';
import {useFormat} from '@hooks/useFormat';

const UNREADABLE_FILE_STATUS = 422;

/** Shows what was read from a data sheet (`label`), or why nothing was (`error`). */
export function ExtractionBanners({label, error, onRetry}) {
  const {t} = useTranslation();
  const {formatError} = useFormat();
  if (error) {
    const bannerProps =
      error.status === UNREADABLE_FILE_STATUS
        ? {role: 'alert'}
        : {actionLabel: t('common.retry'), onPress: onRetry};
    return (
      <Banner
        tone="warning"
        message={t('chemicals.extraction.failed', {cause: formatError(error)})}
        {...bannerProps}
      />
    );
  }
  const emptyFieldNames = listEmptyFields(label).map(field =>
    t(`chemicals.${field}`).toLowerCase(),
  );
  return (
    <>
      <Banner
        role="alert"
        tone="success"
        message={t('chemicals.extraction.filled')}
      />
      {emptyFieldNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('chemicals.extraction.notFound', {
            fields: emptyFieldNames.join(', '),
          })}
        />
      )}
    </>
  );
}
