import {useTranslation} from 'react-i18next';
import {Columns} from '@components/layout/Stack';
import {LabelledText} from '@components/text/LabelledText';
import {describeOperatorClass} from '@domain/certificates/operatorClasses';
import {useFormat} from '@hooks/useFormat';

export function CertificateFieldList({certificate}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {issuedOn, expiresOn, issuer, number, operatorClasses} = certificate;
  return (
    <>
      <LabelledText
        label={t('certificates.operatorClasses')}
        value={operatorClasses
          .map(operatorClass => describeOperatorClass(t, operatorClass))
          .join('\n')}
      />
      <Columns>
        <LabelledText
          label={t('certificates.issuedOn')}
          value={formatDate(issuedOn, 'medium')}
        />
        <LabelledText
          label={t('certificates.expiresOn')}
          value={
            expiresOn
              ? formatDate(expiresOn, 'medium')
              : t('certificates.noExpiry')
          }
        />
      </Columns>
      <LabelledText label={t('certificates.issuer')} value={issuer} />
      <LabelledText label={t('certificates.number')} value={number} />
    </>
  );
}
