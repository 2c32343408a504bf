import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {DeleteButton} from '@components/buttons/DeleteButton';
import {IconButton} from '@components/buttons/IconButton';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Row} from '@components/layout/Stack';
import {PhotoGrid} from '@components/media/PhotoGrid';
import {canEditCertificate} from '@domain/certificates/validity';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useHasMediaQuery} from '@redux/media';
import {AlertPermissionBanner} from './AlertPermissionBanner';
import {CertificateBoundary} from './CertificateBoundary';
import {CertificateCard} from './CertificateCard';
import {CertificateFieldList} from './CertificateFieldList';
import {CERTIFICATE_ROUTES} from './routes';

function PhotoCard({photoKey}) {
  const {t} = useTranslation();
  const {data: isOnPhone} = useHasMediaQuery(photoKey);
  return (
    <Card>
      <ListRow
        isFlush
        leading={<PhotoGrid photoKeys={[photoKey]} />}
        title={t('certificates.photo')}
        subtitle={isOnPhone && t('certificates.photoOnPhone')}
      />
    </Card>
  );
}

function CertificateDetail({certificate}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isEditable = canEditCertificate(certificate, useCurrentUser());
  const openScreen = (routeName, params) =>
    navigation.navigate(routeName, {certificateId: certificate.id, ...params});
  return (
    <Screen
      title={t('certificates.certificate')}
      actions={
        isEditable && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => openScreen(CERTIFICATE_ROUTES.form)}
            />
            <DeleteButton
              entity="certificate"
              record={certificate}
              title={t('certificates.deleteTitle')}
            />
          </>
        )
      }
      footer={
        <Row wraps>
          {isEditable && certificate.expiresOn && (
            <Button
              isFlexible
              variant="secondary"
              icon="autorenew"
              label={t('certificates.renew')}
              onPress={() =>
                openScreen(CERTIFICATE_ROUTES.form, {isRenewal: true})
              }
            />
          )}
          <Button
            isFlexible
            icon="fullscreen"
            label={t('certificates.present')}
            onPress={() => openScreen(CERTIFICATE_ROUTES.presentation)}
          />
        </Row>
      }>
      <ScrollBody>
        <CertificateCard certificate={certificate} />
        {certificate.expiresOn && <AlertPermissionBanner />}
        {certificate.photoKey && <PhotoCard photoKey={certificate.photoKey} />}
        <Card>
          <CertificateFieldList certificate={certificate} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

export function CertificateScreen() {
  return (
    <CertificateBoundary>
      {certificate => <CertificateDetail certificate={certificate} />}
    </CertificateBoundary>
  );
}
