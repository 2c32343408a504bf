import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {EmptyState} from '@components/feedback/EmptyState';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {shareImportTemplate} from '@redux/administration/imports';
import {ConnectionBanner} from './ConnectionBanner';

function HeadingList({label, headings, tone}) {
  return (
    <Stack gap="sm">
      <AppText variant="label">{label}</AppText>
      <Row wraps>
        {headings.map(heading => (
          <StatusBadge key={heading} tone={tone} label={heading} />
        ))}
      </Row>
    </Stack>
  );
}

/** Explains which file the import takes, and offers an empty one. */
export function ImportGuide({entity}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requiredHeadings = t(`import.requiredHeadings.${entity}`).split(';');
  const optionalHeadings = t(`import.optionalHeadings.${entity}`).split(';');
  const shareTemplate = () =>
    dispatch(
      shareImportTemplate(t(`import.templateNames.${entity}`), [
        ...requiredHeadings,
        ...optionalHeadings,
      ]),
    );
  return (
    <ScrollBody>
      <ConnectionBanner />
      <EmptyState
        icon="file-table-outline"
        accent="checklists"
        title={t('import.guideTitle')}
        message={t('import.guideMessage')}
      />
      <Card>
        <HeadingList
          label={t('import.requiredColumns')}
          headings={requiredHeadings}
          tone="info"
        />
        <HeadingList
          label={t('import.optionalColumns')}
          headings={optionalHeadings}
          tone="neutral"
        />
      </Card>
      <RowGroup>
        <ListRow
          leading={
            <AccentIcon icon="share-variant-outline" accent="administration" />
          }
          title={t('import.shareTemplate')}
          onPress={shareTemplate}
        />
      </RowGroup>
    </ScrollBody>
  );
}
