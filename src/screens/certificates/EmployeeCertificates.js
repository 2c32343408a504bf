import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {FilterChips} from '@components/inputs/FilterChips';
import {SearchInput} from '@components/inputs/SearchInput';
import {Select} from '@components/inputs/Select';
import {Stack} from '@components/layout/Stack';
import {RecordList} from '@components/lists/RecordList';
import {useToday} from '@hooks/useNow';
import {buildEmployeeQuery} from '@redux/certificates/certificateReads';
import {AddCertificateFooter} from './AddCertificateFooter';
import {CertificateRow} from './CertificateRow';
import {useOperatorClassOptions} from './useOperatorClassOptions';

const VALIDITY_FILTERS = ['all', 'expiring', 'expired'];

/** A supervisor's view of the certificates of `users`. */
export function EmployeeCertificates({users, validity, onValidityChange}) {
  const {t} = useTranslation();
  const today = useToday();
  const classOptions = useOperatorClassOptions();
  const [search, setSearch] = useState('');
  const [operatorClass, setOperatorClass] = useState('');
  const userNames = new Map(users.map(({id, name}) => [id, name]));
  return (
    <>
      <Stack isFlexible>
        <RecordList
          isGrouped
          query={buildEmployeeQuery(users, {
            validity,
            today,
            operatorClass,
            search,
          })}
          header={
            <>
              <SearchInput
                placeholder={t('certificates.search')}
                value={search}
                onChangeText={setSearch}
              />
              <Select
                label={t('certificates.operatorClass')}
                noneLabel={t('certificates.allClasses')}
                options={classOptions}
                value={operatorClass}
                onChange={setOperatorClass}
              />
              <FilterChips
                label={t('common.status')}
                options={VALIDITY_FILTERS.map(value => ({
                  value,
                  label: t(`certificates.filters.${value}`),
                }))}
                value={validity}
                onChange={onValidityChange}
              />
            </>
          }
          renderItem={certificate => (
            <CertificateRow
              certificate={certificate}
              holderName={userNames.get(certificate.userId)}
            />
          )}
          empty={
            <EmptyState
              icon="certificate-outline"
              accent="certificates"
              title={t(`certificates.emptyFilters.${validity}`)}
              message={
                validity === 'all' && t('certificates.emptyEmployeesHint')
              }
            />
          }
        />
      </Stack>
      <AddCertificateFooter />
    </>
  );
}
