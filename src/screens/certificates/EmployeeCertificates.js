import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {FilterBanner} from '@components/feedback/FilterBanner';
import {FilterButton} from '@components/inputs/FilterButton';
import {FilterChips} from '@components/inputs/FilterChips';
import {SearchInput} from '@components/inputs/SearchInput';
import {Select} from '@components/inputs/Select';
import {Row, Stack} from '@components/layout/Stack';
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
  const classOption = classOptions.find(({value}) => value === operatorClass);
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
              <Row gap="xs">
                <Stack isFlexible>
                  <SearchInput
                    placeholder={t('certificates.search')}
                    value={search}
                    onChangeText={setSearch}
                  />
                </Stack>
                <Select
                  Trigger={FilterButton}
                  label={t('certificates.operatorClass')}
                  noneLabel={t('certificates.allClasses')}
                  options={classOptions}
                  value={operatorClass}
                  onChange={setOperatorClass}
                />
              </Row>
              <FilterChips
                label={t('common.status')}
                options={VALIDITY_FILTERS.map(value => ({
                  value,
                  label: t(`certificates.filters.${value}`),
                }))}
                value={validity}
                onChange={onValidityChange}
              />
              <FilterBanner
                description={classOption?.label}
                onClear={() => setOperatorClass('')}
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
