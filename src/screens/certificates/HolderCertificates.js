import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {Stack} from '@components/layout/Stack';
import {RecordList} from '@components/lists/RecordList';
import {canEditCertificate} from '@domain/certificates/validity';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {AddCertificateFooter} from './AddCertificateFooter';
import {CertificateRow} from './CertificateRow';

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
