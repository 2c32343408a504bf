import {createPhotoList, createSignatureList} from './blocks';
import {createImageEmbedder} from './imageEmbedder';

const PHOTO_LIST = createPhotoList(['1.jpg', '2.jpg', '3.jpg']);

function createEmbedder() {
  const loadDataUri = jest.fn(async () => 'x'.repeat(4_000_000));
  const embedImages = createImageEmbedder({t: key => key, loadDataUri});
  const listMissingTexts = async block =>
    (await embedImages(block)).map(image => image.missingText);
  return {loadDataUri, listMissingTexts};
}

test('a photo over the size limit is replaced by a note', async () => {
  expect(await createEmbedder().listMissingTexts(PHOTO_LIST)).toEqual([
    undefined,
    undefined,
    'reports.omittedImage',
  ]);
});

test('no photo is loaded once the limit is reached', async () => {
  const {loadDataUri, listMissingTexts} = createEmbedder();
  await listMissingTexts(PHOTO_LIST);

  await listMissingTexts(createPhotoList(['4.jpg']));

  expect(loadDataUri).not.toHaveBeenCalledWith('4.jpg');
});

test('a signature is embedded after photos have reached their limit', async () => {
  const {listMissingTexts} = createEmbedder();
  await listMissingTexts(PHOTO_LIST);

  expect(
    await listMissingTexts(createSignatureList([{key: '1.png', name: 'Kari'}])),
  ).toEqual([undefined]);
});
