import {useTranslation} from 'react-i18next';
import {Avatar} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {Columns, Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {LabelledText} from '@components/text/LabelledText';
import {getContractMinutes} from '@domain/time/overtime';
import {useCompany} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {formatDuration} from '@translations/formatters';

export function ProfileCard({user}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const company = useCompany();
  const details = [
    [t('settings.employeeNumber'), user.employeeNumber],
    [
      t('settings.workingDay'),
      formatDuration(getContractMinutes(user, useToday())),
    ],
    [t('users.fields.phone'), user.phone],
    [
      t('users.fields.birthDate'),
      user.birthDate && formatDate(user.birthDate, 'medium'),
    ],
    [t('users.fields.hmsCardNumber'), user.hmsCardNumber],
  ].filter(([, value]) => value);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} />
        <Stack gap="none" isFlexible>
          <AppText variant="heading">{user.name}</AppText>
          <AppText variant="caption" color="muted">
            {t(`roles.${user.role}`)} · {company?.name}
          </AppText>
        </Stack>
      </Row>
      <LabelledText label={t('auth.email')} value={user.email} />
      <Columns>
        {details.map(([label, value]) => (
          <LabelledText key={label} label={label} value={value} />
        ))}
      </Columns>
    </Card>
  );
}
