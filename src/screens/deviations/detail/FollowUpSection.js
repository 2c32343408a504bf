import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon, Avatar} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {SectionHeader} from '@components/layout/SectionHeader';
import {LabelledText} from '@components/text/LabelledText';
import {translatePresetSentences} from '@domain/presets';
import {joinTexts} from '@domain/text';
import {useHasRole} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {capitalizeText} from '@translations/formatters';
import {DEVIATION_ROUTES} from '../routes';
import {useDueText} from '../useDueText';

/** @param {{details: import('@domain/deviations/descriptions').DeviationDetails}} props */
export function FollowUpSection({details: {deviation, userNames}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const isSupervisor = useHasRole('supervisor');
  const name = userNames[deviation.assigneeId];
  const captions = [name && t('deviations.assignee'), useDueText(deviation)];
  return (
    <>
      <SectionHeader
        title={t('deviations.followUp')}
        actionLabel={isSupervisor && t('deviations.change')}
        onAction={() =>
          navigation.navigate(DEVIATION_ROUTES.followUp, {
            deviationId: deviation.id,
          })
        }
      />
      <Card>
        <ListRow
          accessible
          isFlush
          leading={
            name ? (
              <Avatar name={name} />
            ) : (
              <AccentIcon
                icon="account-question-outline"
                accent="administration"
              />
            )
          }
          title={name ?? t('deviations.unassigned')}
          subtitle={capitalizeText(joinTexts(captions))}
        />
        <LabelledText
          label={t('deviations.correctiveAction')}
          value={translatePresetSentences(t, deviation.correctiveAction)}
        />
        <LabelledText
          label={t('deviations.closedAt')}
          value={deviation.closedAt && formatDateTime(deviation.closedAt)}
        />
      </Card>
    </>
  );
}
