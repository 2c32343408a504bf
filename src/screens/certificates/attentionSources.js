import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {EXPIRING_DAY_COUNT} from '@domain/certificates/validity';
import {hasRole} from '@domain/roles';
import {
  countExpiringEmployeeCertificates,
  listCertificatesToRenew,
} from '@redux/certificates/certificateReads';
import {CertificateRow} from './CertificateRow';
import {CERTIFICATE_ROUTES} from './routes';

function RenewalRow({item}) {
  return <CertificateRow certificate={item} holderName={item.machineName} />;
}

function EmployeeSummaryRow({item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <AccentIcon icon="account-group-outline" accent="certificates" />
      }
      title={t('certificates.employeeCertificates')}
      subtitle={t('certificates.expiringCount', {
        count: item.count,
        days: EXPIRING_DAY_COUNT,
      })}
      onPress={() =>
        navigation.navigate(CERTIFICATE_ROUTES.list, {
          section: 'employees',
          validity: 'expiring',
        })
      }
    />
  );
}

/** @type {import('@navigation/features').AttentionSource[]} */
export const certificateAttentionSources = [
  {
    name: 'certificates',
    entities: ['certificate', 'machine'],
    listItems: ({reader}, context) => listCertificatesToRenew(reader, context),
    Row: RenewalRow,
  },
  {
    name: 'employeeCertificates',
    entities: ['certificate', 'user'],
    listItems: async ({reader}, context) => {
      const count = hasRole(context.user, 'supervisor')
        ? await countExpiringEmployeeCertificates(reader, context)
        : 0;
      return count > 0 ? [{id: 'expiring', count}] : [];
    },
    Row: EmployeeSummaryRow,
  },
];
