import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Banner} from '@components/feedback/Banner';
import {getFormTitle} from '@domain/safetyForms/form';
import {listEditorDrafts} from '@redux/safetyForms/editorDrafts';
import {SAFETY_FORM_ROUTES} from './routes';

/**
 * Offers to continue each editor that the user left without saving.
 *
 * @param {{isIncluded: (values: object) => boolean}} props
 */
export function UnsavedWorkBanners({isIncluded}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [drafts, setDrafts] = useState([]);
  useFocusEffect(
    useCallback(() => {
      dispatch(listEditorDrafts()).then(setDrafts, () => setDrafts([]));
    }, [dispatch]),
  );
  return drafts
    .filter(({values}) => isIncluded(values))
    .map(({target, values}) => (
      <Banner
        key={values.id}
        tone="info"
        icon="history"
        message={t('safetyForms.unsaved', {title: getFormTitle(values, t)})}
        actionLabel={t('safetyForms.continue')}
        onPress={() => navigation.navigate(SAFETY_FORM_ROUTES.editor, target)}
      />
    ));
}
