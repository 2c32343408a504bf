import {useEffect, useState} from 'react';

const FRAME_STYLE = {border: 0, flex: 1};

/** Stands in for the native viewer with the browser's, which does not open a large data URI. */
export function PdfViewer({uri, label}) {
  const [objectUrl, setObjectUrl] = useState(null);
  useEffect(() => {
    fetch(uri)
      .then(response => response.blob())
      .then(blob => setObjectUrl(URL.createObjectURL(blob)));
  }, [uri]);
  return (
    objectUrl && (
      <iframe
        data-testid="pdf-viewer"
        title={label}
        src={`${objectUrl}#toolbar=0&view=FitH`}
        style={FRAME_STYLE}
      />
    )
  );
}
