import {useEffect} from 'react';

const FRAME_INTERVAL_MS = 100;

const VIEWFINDER_STYLE = {
  background: 'linear-gradient(#46525E, #1B232B)',
  inset: 0,
  position: 'absolute',
};

/** Reports the device's `scannedCode` on every frame, as a camera does while a code is in view. */
export function QrScanner({isActive, onScan}) {
  useEffect(() => {
    const timer = setInterval(() => {
      const {scannedCode} = window.previewDevice.getState();
      if (isActive && scannedCode) {
        onScan(scannedCode);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, onScan]);
  return <div style={VIEWFINDER_STYLE} />;
}
