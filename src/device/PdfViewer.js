import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

/** @type {import('../services').NativeComponents['PdfViewer']} */
export function PdfViewer({uri, label, onError}) {
  return (
    <Pdf
      source={{uri}}
      accessibilityLabel={label}
      trustAllCerts={false}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: {backgroundColor: 'transparent', flex: 1},
});
