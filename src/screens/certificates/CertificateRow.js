import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon, Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {getValidity} from '@domain/certificates/validity';
import {translatePresetTitle} from '@domain/presets';
import {joinTexts} from '@domain/text';
import {useToday} from '@hooks/useNow';
import {CERTIFICATE_ROUTES} from './routes';
import {useValidityText} from './useValidityText';
import {ValidityBadge} from './ValidityBadge';

/** Pass `holderName` where the list has more than one holder. */
export function CertificateRow({certificate, holderName}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isExpired = getValidity(certificate, useToday()) === 'expired';
  const lines = [
    joinTexts([holderName, certificate.operatorClasses.join(', ')]),
    useValidityText(certificate),
  ];
  return (
    <ListRow
      leading={
        holderName && certificate.userId ? (
          <Avatar name={holderName} />
        ) : (
          <AccentIcon
            icon="certificate-outline"
            accent={isExpired ? 'deviations' : 'certificates'}
          />
        )
      }
      title={translatePresetTitle(t, certificate.name)}
      subtitle={joinTexts(lines, '\n')}
      badges={
        <>
          <ValidityBadge certificate={certificate} />
          <SyncStateBadge record={certificate} />
        </>
      }
      onPress={() =>
        navigation.navigate(CERTIFICATE_ROUTES.detail, {
          certificateId: certificate.id,
        })
      }
    />
  );
}
