import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {prepareSharedPath, resolvePath} from './files';

const {fs} = BlobUtil;

// In points. Android takes its margins from the document's @page rule, and iOS from `padding`.
const A4_OPTIONS = {
  width: 595,
  height: 842,
  padding: 40,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

async function shareFile(path, mimeType) {
  const {success} = await Share.open({
    url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    type: mimeType,
    failOnCancel: false,
  });
  // Android also reports a cancellation when the receiving app sets no result, as Gmail does.
  return success || Platform.OS === 'android';
}

async function shareBytes({fileName, mimeType, base64}) {
  const path = await prepareSharedPath(fileName);
  await fs.writeFile(path, base64, 'base64');
  return shareFile(path, mimeType);
}

/** The text is encoded here because the conversion to an iOS string drops a byte order mark. */
function shareText({text, ...file}) {
  const base64 = fromByteArray(new TextEncoder().encode(text));
  return shareBytes({...file, base64});
}

async function moveAndShareFile(sourcePath, {fileName, mimeType}) {
  const path = await prepareSharedPath(fileName);
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
  await fs.mv(sourcePath, path);
  return shareFile(path, mimeType);
}

function shareStoredFile({path, ...file}) {
  return moveAndShareFile(resolvePath(path), file);
}

/** The library's `fileName` option is not used, because Android appends random digits to it. */
async function sharePdf({fileName, html}) {
  const {filePath} = await generatePDF({...A4_OPTIONS, html});
  return moveAndShareFile(filePath, {
    fileName: `${fileName}.pdf`,
    mimeType: 'application/pdf',
  });
}

/** @type {import('../services').ShareService} */
export const share = {shareText, shareBytes, shareStoredFile, sharePdf};
