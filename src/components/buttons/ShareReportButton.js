import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {shareReport} from '@redux/reports';
import {LANGUAGE_NAMES} from '@translations/i18n';
import {BottomSheet} from '../bottomSheets/BottomSheet';
import {AppText} from '../text/AppText';
import {Button} from './Button';

const OFFICIAL_LANGUAGE = 'nb';

/**
 * Shares a report as a PDF. A user of another language chooses between theirs and Norwegian.
 *
 * @param {{buildReport: Parameters<typeof shareReport>[0]}} props Other props go to `Button`.
 */
export function ShareReportButton({buildReport, ...buttonProps}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const [request, setRequest] = useState(null);
  const setLanguage = language => setRequest({...request, language});

  const shareInChosenLanguage = async () => {
    const language =
      i18n.language === OFFICIAL_LANGUAGE
        ? OFFICIAL_LANGUAGE
        : await new Promise(resolve => setRequest({resolve}));
    if (language) {
      await dispatch(shareReport(buildReport, language));
    }
  };
  return (
    <>
      <Button
        variant="secondary"
        icon="file-pdf-box"
        label={t('reports.share')}
        onPress={shareInChosenLanguage}
        {...buttonProps}
      />
      {request && (
        <BottomSheet
          isVisible={request.language === undefined}
          title={t('reports.languageTitle')}
          onClose={() => setLanguage(null)}
          onHidden={() => request.resolve(request.language)}
          footer={
            <>
              <Button
                label={LANGUAGE_NAMES[OFFICIAL_LANGUAGE]}
                onPress={() => setLanguage(OFFICIAL_LANGUAGE)}
              />
              <Button
                variant="secondary"
                label={LANGUAGE_NAMES[i18n.language]}
                onPress={() => setLanguage(i18n.language)}
              />
            </>
          }>
          <AppText color="muted">{t('reports.languageHint')}</AppText>
        </BottomSheet>
      )}
    </>
  );
}
