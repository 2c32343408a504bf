import {useRef} from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {border: none; box-shadow: none}
  .m-signature-pad--footer {display: none}`;

/** @type {import('../services').NativeComponents['SignaturePad']} */
export function SignaturePad({label, penColor, onChange}) {
  const canvasRef = useRef(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      trimWhitespace
      // On Android this keeps a parent scroll view from taking over a vertical stroke.
      nestedScrollEnabled
      imageType="image/png"
      penColor={penColor}
      minWidth={1.5}
      maxWidth={3.5}
      webStyle={WEB_STYLE}
      webviewProps={{accessibilityLabel: label}}
      onEnd={() => canvasRef.current.readSignature()}
      onOK={dataUri => onChange(dataUri.split(',')[1])}
    />
  );
}
