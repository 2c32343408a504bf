import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SectionHeader} from '@components/layout/SectionHeader';
import {countAnsweredItems} from '@domain/checklists/answers';
import {joinTexts} from '@domain/text';
import {useRunDraftsQuery} from '@redux/checklists/queries';
import {ChecklistIcon} from './ChecklistIcon';
import {CHECKLIST_ROUTES} from './routes';
import {useRunTarget} from './useRunTarget';
import {useStarterText} from './useStarterText';

export function DraftRow({draft}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const translateText = useStarterText();
  const target = useRunTarget(draft);
  return (
    <ListRow
      leading={<ChecklistIcon kind={draft.kind} name={draft.templateName} />}
      title={translateText(draft.templateName)}
      subtitle={joinTexts([target, t('checklists.notSigned')], '\n')}
      badges={
        <StatusBadge
          tone="info"
          icon="pencil-outline"
          label={t('checklists.progress', {
            number: countAnsweredItems(draft.answers),
            total: draft.answers.length,
          })}
        />
      }
      onPress={() =>
        navigation.navigate(CHECKLIST_ROUTES.form, {runId: draft.id})
      }
    />
  );
}

/** The user's unfinished runs under a heading, or nothing. */
export function DraftRows() {
  const {t} = useTranslation();
  const {data: drafts = []} = useRunDraftsQuery();
  if (drafts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('checklists.continue')} />
      <RowGroup>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </RowGroup>
    </>
  );
}
