import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {useCompany} from '@hooks/useCurrentUser';
import {useServices} from '@providers/ServicesProvider';
import {ExportButton} from './ExportButton';
import {StatementCard} from './StatementCard';
import {STATEMENTS} from './statements';

export function PrivacyScreen() {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const company = useCompany();
  const [section, setSection] = useState('collected');
  return (
    <Screen
      title={t('privacy.title')}
      tabs={
        <UnderlineTabs
          tabs={Object.keys(STATEMENTS).map(value => ({
            value,
            label: t(`privacy.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
      footer={<ExportButton />}>
      <ScrollBody key={section}>
        {section === 'collected' && (
          <Banner
            tone="info"
            icon="shield-check-outline"
            message={t('privacy.controller', {company: company?.name})}
          />
        )}
        {section === 'position' && (
          <Banner
            tone="info"
            icon="crosshairs-gps"
            message={t('privacy.noTracking')}
            actionLabel={t('common.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        )}
        {STATEMENTS[section].map(({name, ...appearance}) => (
          <StatementCard
            key={name}
            {...appearance}
            title={t(`privacy.${section}.${name}.title`)}
            text={t(`privacy.${section}.${name}.text`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
