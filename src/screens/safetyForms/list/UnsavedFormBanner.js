import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Banner} from '@components/feedback/Banner';
import {getFormTitle} from '@domain/safetyForms/form';
import {readDraft} from '@redux/drafts';
import {getNewFormDraftKey} from '../kinds';

/** Offers to continue a new form of `kind` that the user left without saving. */
export function UnsavedFormBanner({kind, onPress}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(null);
  useFocusEffect(
    useCallback(() => {
      dispatch(readDraft(getNewFormDraftKey(kind))).then(setDraft, () =>
        setDraft(null),
      );
    }, [dispatch, kind]),
  );
  return draft ? (
    <Banner
      tone="info"
      icon="history"
      message={t('safetyForms.unsaved', {title: getFormTitle(draft, t)})}
      actionLabel={t('safetyForms.continue')}
      onPress={onPress}
    />
  ) : null;
}
