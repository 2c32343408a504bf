import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useToast} from '@providers/ToastProvider';

/** Returns a function that dispatches `saveThunk`, shows `message` and returns to the previous screen. */
export function useSaveAndGoBack() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  return async (saveThunk, message) => {
    await dispatch(saveThunk);
    showToast(message);
    navigation.goBack();
  };
}
