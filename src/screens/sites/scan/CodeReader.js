import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseCode} from '@domain/qrCodes';
import {useServices} from '@providers/ServicesProvider';
import {useRecord} from '@redux/records';
import {MACHINE_ROUTES} from '@screens/machines/routes';
import {CheckInSheet} from '../checkIn/CheckInSheet';
import {Viewfinder} from './Viewfinder';

/** Scans until it sees the code of a site or machine that the phone knows. */
export function CodeReader({onError}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {QrScanner} = useServices().components;
  const [scannedText, setScannedText] = useState('');
  const code = parseCode(scannedText);
  const record = useRecord(code?.entity ?? 'site', code?.id);
  const machineId = code?.entity === 'machine' && record?.id;

  useEffect(() => {
    if (machineId) {
      navigation.replace(MACHINE_ROUTES.card, {machineId});
    }
  }, [machineId, navigation]);

  const isUnknown = scannedText !== '' && record === null;
  return (
    <>
      <Viewfinder
        warning={
          isUnknown && t(`sites.scan.unknown.${code?.entity ?? 'code'}`)
        }>
        <QrScanner
          isActive={isFocused && !record}
          onScan={text => !record && setScannedText(text)}
          onError={onError}
        />
      </Viewfinder>
      {record && code.entity === 'site' && (
        <CheckInSheet
          arrival={{site: record, method: 'qr', qrToken: code.qrToken}}
          onDismissed={navigation.goBack}
        />
      )}
    </>
  );
}
