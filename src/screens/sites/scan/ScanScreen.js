import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {PermissionBanner} from '@components/feedback/PermissionBanner';
import {Screen} from '@components/layout/Screen';
import {usePermission} from '../usePermission';
import {CodeReader} from './CodeReader';
import {ManualChoice} from './ManualChoice';

export function ScanScreen() {
  const {t} = useTranslation();
  const isCameraAllowed = usePermission('camera');
  /** @type {['scanning' | 'failed' | 'choosing', Function]} */
  const [mode, setMode] = useState('scanning');

  if (isCameraAllowed === false) {
    return (
      <ManualChoice>
        <PermissionBanner
          icon="camera-off-outline"
          message={t('sites.scan.cameraDenied')}
        />
      </ManualChoice>
    );
  }
  if (mode !== 'scanning') {
    return (
      <ManualChoice>
        <Banner
          tone={mode === 'failed' ? 'warning' : 'info'}
          icon="camera-off-outline"
          message={t(`sites.scan.modes.${mode}`)}
          actionLabel={t('sites.scan.useCamera')}
          onPress={() => setMode('scanning')}
        />
      </ManualChoice>
    );
  }
  return (
    <Screen
      title={t('sites.scan.title')}
      footer={
        <Button
          variant="secondary"
          icon="format-list-bulleted"
          label={t('sites.scan.chooseFromList')}
          onPress={() => setMode('choosing')}
        />
      }>
      {isCameraAllowed && <CodeReader onError={() => setMode('failed')} />}
    </Screen>
  );
}
