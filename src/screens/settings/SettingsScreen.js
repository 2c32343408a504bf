import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {ChoiceGroup} from '@components/inputs/ChoiceGroup';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {SectionHeader} from '@components/layout/SectionHeader';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {selectSettings, updateSettings} from '@redux/settingsSlice';
import {AUTH_ROUTES} from '@screens/auth/routes';
import {LastSyncedText} from '@screens/sync/LastSyncedText';
import {SyncNowButton} from '@screens/sync/SyncNowButton';
import {LanguageChoice} from './LanguageChoice';
import {ProfileCard} from './ProfileCard';
import {SignOutButton} from './SignOutButton';

const THEME_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const settings = useSelector(selectSettings);
  return (
    <Screen title={t('settings.title')} footer={<SignOutButton />}>
      <ScrollBody>
        <ProfileCard user={user} />
        <Button
          isCompact
          variant="secondary"
          icon="key-outline"
          label={t('auth.changePassword')}
          onPress={() => navigation.navigate(AUTH_ROUTES.changePassword)}
        />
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
