import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['qr-code'];

/** @type {import('../services').NativeComponents['QrScanner']} */
export function QrScanner({isActive, onScan, onError}) {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      isActive={isActive}
      device={device}
      outputs={[output]}
      onError={onError}
    />
  ) : null;
}
