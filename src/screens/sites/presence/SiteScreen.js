import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {Screen} from '@components/layout/Screen';
import {Row} from '@components/layout/Stack';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {RollCallList} from '../rollCall/RollCallList';
import {SITE_ROUTES} from '../routes';
import {SiteBoundary} from '../SiteBoundary';
import {HistoryView} from './HistoryView';
import {OnSiteView} from './OnSiteView';

const VIEWS = {now: OnSiteView, history: HistoryView, rollCalls: RollCallList};

function Site({site}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState('now');
  const SectionView = VIEWS[section];
  const openRoute = route => navigation.navigate(route, {siteId: site.id});
  return (
    <Screen
      title={site.name}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            size={24}
            label={t('sites.edit')}
            onPress={() => openRoute(SITE_ROUTES.form)}
          />
          <IconButton
            icon="qrcode"
            label={t('sites.code.title')}
            onPress={() => openRoute(SITE_ROUTES.code)}
          />
        </>
      }
      tabs={
        <UnderlineTabs
          tabs={Object.keys(VIEWS).map(value => ({
            value,
            label: t(`sites.tabs.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
      footer={
        section !== 'history' && (
          <Row wraps>
            {section === 'now' && (
              <Button
                isFlexible
                variant="secondary"
                icon="plus"
                label={t('sites.people.addShort')}
                aria-label={t('sites.people.add')}
                onPress={() => openRoute(SITE_ROUTES.addPerson)}
              />
            )}
            <Button
              isFlexible
              icon="bullhorn-outline"
              label={t('sites.rollCall.start')}
              onPress={() => openRoute(SITE_ROUTES.rollCall)}
            />
          </Row>
        )
      }>
      <SectionView site={site} />
    </Screen>
  );
}

export function SiteScreen() {
  return <SiteBoundary>{site => <Site site={site} />}</SiteBoundary>;
}
