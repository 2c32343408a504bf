import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {useQrCodeOutput} from './useQrCodeOutput';

/** @type {import('../services').NativeComponents['QrScanner']} */
export function QrScanner({isActive, onScan, onError}) {
  const device = useCameraDevice('back');
  const output = useQrCodeOutput({onScan, onError});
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
