import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['qr-code'];

/** Returns a camera output that scans with ML Kit. Its model is in the app, so it works offline. */
export function useQrCodeOutput({onScan, onError}) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
}
