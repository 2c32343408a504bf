import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {getOsloTime} from '@domain/calendar';
import {isOverdue} from '@domain/deviations/deviation';
import {translatePresetTitle} from '@domain/presets';
import {joinTexts} from '@domain/text';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {TYPE_APPEARANCES} from '../appearances';
import {DeviationStatusBadge, OverdueBadge} from '../DeviationStatusBadge';
import {getDeviationDestination} from '../routes';
import {useDueText} from '../useDueText';

function PhotoCount({count}) {
  const {t} = useTranslation();
  return (
    <Row
      accessible
      gap="xs"
      role="img"
      aria-label={t('deviations.photoCount', {count})}>
      <Icon name="camera-outline" size={18} color="muted" />
      <AppText variant="caption" color="muted">
        {count}
      </AppText>
    </Row>
  );
}

function Assignment({deviation}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const assignee = useRecord('user', deviation.assigneeId);
  const name = assignee?.id === user.id ? t('deviations.you') : assignee?.name;
  const parts = [
    deviation.assigneeId ? name : t('deviations.unassigned'),
    useDueText(deviation),
  ];
  return (
    <AppText
      variant="caption"
      color="muted"
      align="right"
      style={styles.assignment}>
      {joinTexts(parts)}
    </AppText>
  );
}

export function DeviationCard({deviation}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const photoCount = deviation.photoKeys.length;
  const details = [
    t(`deviations.types.${deviation.type}`),
    useRecord('project', deviation.projectId)?.number,
    getOsloTime(deviation.occurredAt),
  ];
  return (
    <Card
      onPress={() =>
        navigation.navigate(...getDeviationDestination(deviation.id))
      }
      style={styles.card}>
      <ListRow
        isFlush
        leading={<AccentIcon {...TYPE_APPEARANCES[deviation.type]} />}
        title={translatePresetTitle(t, deviation.title)}
        subtitle={joinTexts(details)}
        trailing={photoCount > 0 && <PhotoCount count={photoCount} />}
      />
      <Row wraps>
        <DeviationStatusBadge status={deviation.status} />
        {isOverdue(deviation, today) && <OverdueBadge />}
        <SyncStateBadge record={deviation} />
        <Assignment deviation={deviation} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingTop: 10},
  assignment: {flexGrow: 1},
});
