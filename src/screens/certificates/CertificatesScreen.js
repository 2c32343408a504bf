import {useTranslation} from 'react-i18next';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {useCurrentUser, useHasRole} from '@hooks/useCurrentUser';
import {useRecordsQuery} from '@redux/records';
import {EmployeeCertificates} from './EmployeeCertificates';
import {HolderCertificates} from './HolderCertificates';

export function CertificatesScreen({navigation, route}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const usersQuery = useRecordsQuery({entity: 'user', status: 'active'});
  const {section = 'mine', validity = 'all'} = route.params ?? {};
  return (
    <Screen
      title={t('certificates.title')}
      tabs={
        isSupervisor && (
          <UnderlineTabs
            tabs={[
              {value: 'mine', label: t('certificates.mine')},
              {value: 'employees', label: t('certificates.allEmployees')},
            ]}
            value={section}
            onChange={value => navigation.setParams({section: value})}
          />
        )
      }>
      {isSupervisor && section === 'employees' ? (
        <QueryBoundary query={usersQuery}>
          {users => (
            <EmployeeCertificates
              users={users}
              validity={validity}
              onValidityChange={value =>
                navigation.setParams({validity: value})
              }
            />
          )}
        </QueryBoundary>
      ) : (
        <HolderCertificates
          holder={{userId: user.id}}
          emptyMessage={t('certificates.emptyHint')}
        />
      )}
    </Screen>
  );
}
