import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Columns, Row, Stack} from '@components/layout/Stack';
import {SignatureImage} from '@components/media/SignatureImage';
import {AppText} from '@components/text/AppText';
import {useFormat} from '@hooks/useFormat';
import {ROUTES} from '@navigation/routes';
import {useRecord} from '@redux/records';
import {capitalizeText} from '@translations/formatters';

export function SignatureCard({run}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeDateTime} = useFormat();
  const author = useRecord('user', run.userId);
  return (
    <Card>
      <Columns>
        <Stack gap="xs">
          <AppText variant="rowTitle">{author?.name}</AppText>
          <AppText variant="caption" color="muted">
            {capitalizeText(formatRelativeDateTime(run.submittedAt))}
          </AppText>
          <Row>
            <SyncStateBadge
              record={run}
              fallback={
                <StatusBadge
                  tone="neutral"
                  icon="lock-outline"
                  label={t('checklists.signed')}
                />
              }
            />
          </Row>
        </Stack>
        <SignatureImage
          mediaKey={run.signatureKey}
          label={t('media.signature')}
        />
      </Columns>
      {run.syncState === 'failed' && (
        <Banner
          tone="danger"
          message={t('checklists.refused')}
          actionLabel={t('checklists.showReason')}
          onPress={() => navigation.navigate(ROUTES.sync)}
        />
      )}
    </Card>
  );
}
