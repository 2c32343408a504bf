import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Spinner} from '@components/feedback/Spinner';
import {Columns} from '@components/layout/Stack';
import {chooseDataSheet} from '@redux/chemicals/dataSheets';
import {CHEMICAL_ROUTES} from '../routes';
import {ChooseSheetTile} from './ChooseSheetTile';
import {ExtractionBanners} from './ExtractionBanners';
import {useLabelExtraction} from './useLabelExtraction';

/** Attaches a PDF as `sdsKey`, and fills in the other fields from it. */
export function DataSheetField({isExtracting, onExtractingChange}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {values, setValues} = useFormikContext();
  const {outcome, startExtraction, stopExtraction} =
    useLabelExtraction(onExtractingChange);
  const {sdsKey, fileName, product} = values;

  const attachFile = async () => {
    const attachment = await dispatch(chooseDataSheet());
    if (attachment) {
      setValues(currentValues => ({...currentValues, ...attachment}));
      await startExtraction(attachment.sdsKey);
    }
  };
  if (!sdsKey) {
    return <ChooseSheetTile onPress={attachFile} />;
  }
  return (
    <>
      <Card>
        <ListRow
          isFlush
          aria-live="polite"
          leading={<AccentIcon icon="file-pdf-box" accent="chemicals" />}
          title={fileName || t('chemicals.sheet.title')}
          subtitle={t(
            isExtracting
              ? 'chemicals.extraction.running'
              : 'chemicals.sheet.attached',
          )}
          trailing={isExtracting && <Spinner />}
        />
        {isExtracting ? (
          <Button
            variant="text"
            label={t('chemicals.extraction.skip')}
            onPress={stopExtraction}
          />
        ) : (
          <Columns gap="sm">
            <Button
              isCompact
              variant="secondary"
              icon="eye-outline"
              label={t('chemicals.sheet.view')}
              onPress={() =>
                navigation.navigate(CHEMICAL_ROUTES.dataSheet, {
                  sdsKey,
                  product,
                })
              }
            />
            <Button
              isCompact
              variant="secondary"
              icon="file-replace-outline"
              label={t('chemicals.sheet.replace')}
              onPress={attachFile}
            />
          </Columns>
        )}
      </Card>
      {outcome && (
        <ExtractionBanners
          {...outcome}
          onRetry={() => startExtraction(sdsKey)}
        />
      )}
    </>
  );
}
