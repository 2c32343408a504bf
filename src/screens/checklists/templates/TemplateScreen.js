import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Row, SplitRow} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';
import {CHECKLIST_ROUTES} from '../routes';
import {useStarterText} from '../useStarterText';
import {TemplateItems} from './TemplateItems';

function ArchiveButton({template}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {isArchived} = template;
  const toggleArchived = async () => {
    const isConfirmed =
      isArchived ||
      (await requestConfirmation({
        title: t('checklists.templates.archiveTitle'),
        message: t('checklists.templates.archiveMessage'),
        confirmLabel: t('checklists.templates.archive'),
      }));
    if (isConfirmed) {
      await dispatch(
        saveRecord('checklistTemplate', {...template, isArchived: !isArchived}),
      );
      showToast(
        t(`checklists.templates.${isArchived ? 'restored' : 'archived'}`),
      );
    }
  };
  return (
    <Button
      isCompact
      isFlexible
      variant="secondary"
      icon={isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
      label={t(`checklists.templates.${isArchived ? 'restore' : 'archive'}`)}
      onPress={toggleArchived}
    />
  );
}

function TemplateView({template}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const translateText = useStarterText();
  const openEditor = params =>
    navigation.navigate(CHECKLIST_ROUTES.templateEditor, {
      templateId: template.id,
      ...params,
    });
  return (
    <Screen
      overline={t(`checklists.kinds.${template.kind}`)}
      title={translateText(template.name)}
      footer={
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => openEditor()}
        />
      }>
      <ScrollBody>
        {template.isArchived && (
          <Banner
            tone="warning"
            icon="archive-outline"
            message={t('checklists.templates.archivedHint')}
          />
        )}
        <Row wraps>
          <Button
            isCompact
            isFlexible
            variant="secondary"
            icon="content-copy"
            label={t('checklists.templates.duplicate')}
            onPress={() => openEditor({isDuplicate: true})}
          />
          <ArchiveButton template={template} />
        </Row>
        <SplitRow>
          <AppText role="heading" variant="heading">
            {t('checklists.itemCount', {count: template.items.length})}
          </AppText>
          <SyncStateBadge record={template} />
        </SplitRow>
        <TemplateItems items={template.items} />
      </ScrollBody>
    </Screen>
  );
}

export function TemplateScreen({route}) {
  const {t} = useTranslation();
  return (
    <RecordBoundary
      entity="checklistTemplate"
      id={route.params.templateId}
      title={t('checklists.templates.template')}>
      {template => <TemplateView template={template} />}
    </RecordBoundary>
  );
}
