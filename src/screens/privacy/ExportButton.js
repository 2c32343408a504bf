import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/text/AppText';
import {joinTexts} from '@domain/text';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {countUnsyncedRecords} from '@redux/outbox';
import {sharePersonalData} from '@redux/personalData';
import {selectIsOnline} from '@redux/syncSlice';

export function ExportButton() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const isOnline = useSelector(selectIsOnline);

  const confirmExport = async () => {
    const paragraphs = [
      t('privacy.export.contents'),
      t('privacy.export.omissions'),
      dispatch(countUnsyncedRecords()) > 0 && t('privacy.export.unsent'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('privacy.export.title'),
      message: joinTexts(paragraphs, '\n\n'),
      confirmLabel: t('privacy.export.confirm'),
    });
    if (isConfirmed) {
      await dispatch(sharePersonalData());
    }
  };
  return (
    <>
      {!isOnline && (
        <AppText variant="caption" color="muted" align="center">
          {t('privacy.export.offline')}
        </AppText>
      )}
      <Button
        icon="download-outline"
        label={t('privacy.export.title')}
        disabled={!isOnline}
        onPress={confirmExport}
      />
    </>
  );
}
