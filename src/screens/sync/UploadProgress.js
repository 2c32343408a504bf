import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {AppText} from '@components/text/AppText';

export function UploadProgress({number, total, fraction}) {
  const {t} = useTranslation();
  const label = t('media.uploading', {number, total});
  return (
    <Card>
      <AppText variant="rowTitle">{label}</AppText>
      <ProgressBar fraction={(number - 1 + fraction) / total} label={label} />
    </Card>
  );
}
