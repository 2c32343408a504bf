import {useObjectOutput} from 'react-native-vision-camera';

const OBJECT_TYPES = ['qr'];

/** Returns a camera output that scans with AVFoundation. */
export function useQrCodeOutput({onScan}) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned([code]) {
      if (code?.value) {
        onScan(code.value);
      }
    },
  });
}
