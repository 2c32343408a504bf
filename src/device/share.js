import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';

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
    url: encodeURI(`file://${path}`),
    type: mimeType,
    failOnCancel: false,
  });
  return success;
}

async function shareContent({fileName, mimeType}, content, encoding) {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  await BlobUtil.fs.writeFile(path, content, encoding);
  return shareFile(path, mimeType);
}

/** @type {import('../services').ShareService} */
export const share = {
  shareText: file => shareContent(file, file.text, 'utf8'),
  shareBytes: file => shareContent(file, file.base64, 'base64'),
  async sharePdf({fileName, html}) {
    const {filePath} = await generatePDF({...A4_OPTIONS, fileName, html});
    return shareFile(filePath, 'application/pdf');
  },
};
