import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {IconButton} from '@components/buttons/IconButton';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {useMediaUri} from '@hooks/useMediaUri';
import {useServices} from '@providers/ServicesProvider';
import {shareDataSheet} from '@redux/chemicals/dataSheets';

export function DataSheetScreen({route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {PdfViewer} = useServices().components;
  const {sdsKey, product} = route.params;
  const uriQuery = useMediaUri(sdsKey);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const title = t('chemicals.sheet.title');
  const shareAction = {
    icon: 'export-variant',
    label: t('chemicals.sheet.share'),
    onPress: () => dispatch(shareDataSheet(sdsKey, {title, subtitle: product})),
  };
  return (
    <Screen
      overline={product && title}
      title={product || title}
      actions={uriQuery.data && <IconButton {...shareAction} />}>
      <QueryBoundary query={uriQuery}>
        {uri =>
          hasViewerFailed ? (
            <EmptyState
              icon="file-alert-outline"
              accent="deviations"
              title={t('chemicals.sheet.cannotShow')}
              message={t('chemicals.sheet.cannotShowHint')}
              action={shareAction}
            />
          ) : (
            <PdfViewer
              uri={uri}
              label={title}
              onError={() => setHasViewerFailed(true)}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
