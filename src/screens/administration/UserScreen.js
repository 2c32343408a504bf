import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {Banner} from '@components/feedback/Banner';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {ScrollBody} from '@components/layout/ScrollBody';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {APPROVAL_ROUTES} from '@screens/approval/routes';
import {HolderCertificates} from '@screens/certificates/HolderCertificates';
import {ProfileCard} from '@screens/settings/ProfileCard';
import {AccountActions} from './AccountActions';
import {ConnectionBanner} from './ConnectionBanner';
import {ADMINISTRATION_ROUTES} from './routes';

function UserProfile({user}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = user.id;
  const isOwnAccount = useCurrentUser().id === userId;
  return (
    <>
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
        <RowGroup>
          <ListRow
            leading={<AccentIcon icon="clock-outline" accent="hours" />}
            title={t('users.hours')}
            onPress={() =>
              navigation.navigate(APPROVAL_ROUTES.employeeHours, {userId})
            }
          />
        </RowGroup>
        {!isOwnAccount && <AccountActions user={user} />}
      </ScrollBody>
      <ScreenFooter>
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() =>
            navigation.navigate(ADMINISTRATION_ROUTES.userForm, {userId})
          }
        />
      </ScreenFooter>
    </>
  );
}

export function UserScreen({route}) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const [section, setSection] = useState('profile');
  const tabs = [
    {value: 'profile', label: t('users.profile')},
    {value: 'certificates', label: t('certificates.title')},
  ];
  return (
    <RecordBoundary entity="user" id={userId} title={t('common.employee')}>
      {user => (
        <Screen
          title={user.name}
          tabs={
            <UnderlineTabs tabs={tabs} value={section} onChange={setSection} />
          }>
          {section === 'profile' ? (
            <UserProfile user={user} />
          ) : (
            <HolderCertificates
              holder={{userId}}
              emptyMessage={t('users.noCertificatesHint')}
            />
          )}
        </Screen>
      )}
    </RecordBoundary>
  );
}
