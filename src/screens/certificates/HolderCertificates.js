import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Stack} from '@components/layout/Stack';
import {RecordList} from '@components/lists/RecordList';
import {canEditCertificate} from '@domain/certificates/validity';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {CertificateRow} from './CertificateRow';
import {CERTIFICATE_ROUTES} from './routes';

/** @param {{holder?: {userId: string} | {machineId: string}}} props */
export function AddCertificateFooter({holder = {}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFooter>
      <Button
        icon="plus"
        label={t('certificates.add')}
        onPress={() => navigation.navigate(CERTIFICATE_ROUTES.form, holder)}
      />
    </ScreenFooter>
  );
}

/**
 * The certificates of one person or machine, earliest expiry first.
 *
 * @param {{holder: {userId: string} | {machineId: string}, emptyMessage: string}} props
 */
export function HolderCertificates({holder, emptyMessage}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <>
      <Stack isFlexible>
        <RecordList
          isGrouped
          query={{
            entity: 'certificate',
            userId: holder.userId,
            parentId: holder.machineId,
          }}
          renderItem={certificate => (
            <CertificateRow certificate={certificate} />
          )}
          empty={
            <EmptyState
              icon="certificate-outline"
              accent="certificates"
              title={t('certificates.empty')}
              message={emptyMessage}
            />
          }
        />
      </Stack>
      {canEditCertificate(holder, user) && (
        <AddCertificateFooter holder={holder} />
      )}
    </>
  );
}
