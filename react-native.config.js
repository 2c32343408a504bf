module.exports = {
  dependencies: {
    // Its ML Kit pod has no build for simulators on Apple silicon. iOS scans with AVFoundation.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
