import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Avatar} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ChoiceGroup} from '@components/inputs/ChoiceGroup';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {SectionHeader} from '@components/layout/SectionHeader';
import {Columns, Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {LabelledText} from '@components/text/LabelledText';
import {getContractMinutes} from '@domain/time/overtime';
import {useCompany, useCurrentUser} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {selectSettings, updateSettings} from '@redux/settingsSlice';
import {LastSyncedText, SyncNowButton} from '@screens/sync/SyncNowButton';
import {formatDuration} from '@translations/formatters';
import {LanguageChoice} from './LanguageChoice';
import {SignOutButton} from './SignOutButton';

const THEME_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

function ProfileCard() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const company = useCompany();
  const contractMinutes = getContractMinutes(user, useToday());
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
        <LabelledText
          label={t('settings.employeeNumber')}
          value={user.employeeNumber}
        />
        <LabelledText
          label={t('settings.workingDay')}
          value={formatDuration(contractMinutes)}
        />
      </Columns>
    </Card>
  );
}

export function SettingsScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  return (
    <Screen title={t('settings.title')} footer={<SignOutButton />}>
      <ScrollBody>
        <ProfileCard />
        <SectionHeader title={t('settings.language')} />
        <LanguageChoice />
        <SectionHeader title={t('settings.theme')} />
        <ChoiceGroup
          hasIconsOnTop
          label={t('settings.theme')}
          options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.themes.${value}`),
          }))}
          value={settings.theme}
          onChange={theme => dispatch(updateSettings({theme}))}
        />
        <SectionHeader title={t('sync.title')} />
        <SyncNowButton variant="secondary" isCompact />
        <LastSyncedText />
      </ScrollBody>
    </Screen>
  );
}
