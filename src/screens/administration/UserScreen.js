import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {ProfileCard} from '@screens/settings/ProfileCard';
import {AccountActions} from './AccountActions';
import {ConnectionBanner} from './ConnectionBanner';
import {ADMINISTRATION_ROUTES} from './routes';

export function UserScreen({navigation, route}) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const isOwnAccount = useCurrentUser().id === userId;
  return (
    <RecordBoundary entity="user" id={userId} title={t('common.employee')}>
      {user => (
        <Screen
          title={t('common.employee')}
          footer={
            <Button
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() =>
                navigation.navigate(ADMINISTRATION_ROUTES.userForm, {userId})
              }
            />
          }>
          <ScrollBody>
            <ConnectionBanner />
            {!user.active && (
              <Banner
                tone="neutral"
                icon="account-off-outline"
                message={t('users.disabledHint')}
              />
            )}
            <ProfileCard user={user} />
            {!isOwnAccount && <AccountActions user={user} />}
          </ScrollBody>
        </Screen>
      )}
    </RecordBoundary>
  );
}
