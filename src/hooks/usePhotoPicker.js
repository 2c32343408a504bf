import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '@providers/ServicesProvider';
import {addPickedFile} from '@redux/media';

/** `takePhoto` and `choosePhotos` store what the user picks, and resolve to the new media keys. */
export function usePhotoPicker(maxCount) {
  const dispatch = useDispatch();
  const {permissions, pickers} = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const storeFiles = files =>
    Promise.all(
      files.slice(0, maxCount).map(file => dispatch(addPickedFile(file))),
    );

  const choosePhotos = async () =>
    storeFiles(await pickers.choosePhotos(maxCount));
  const takePhoto = async () => {
    const isGranted = await permissions.requestPermission('camera');
    setIsCameraDenied(!isGranted);
    return isGranted ? storeFiles(await pickers.takePhoto()) : choosePhotos();
  };
  return {takePhoto, choosePhotos, isCameraDenied};
}
