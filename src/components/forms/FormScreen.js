import {useFormikContext} from 'formik';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useDiscardConfirmation} from '@hooks/useDiscardConfirmation';
import {useTheme} from '@providers/ThemeProvider';
import {deleteDraft, readDraft, writeDraft} from '@redux/drafts';
import {Banner} from '../feedback/Banner';
import {Screen} from '../layout/Screen';
import {ScrollBody} from '../layout/ScrollBody';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {Form, FormError} from './Form';

/** Stores the form's values after each change, and says whether that worked. */
function DraftStatus({draftKey}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isNarrow} = useTheme();
  const {values} = useFormikContext();
  const [firstValues] = useState(values);
  const [isSaved, setIsSaved] = useState(null);

  useEffect(() => {
    if (values !== firstValues) {
      dispatch(writeDraft(draftKey, values)).then(
        () => setIsSaved(true),
        () => setIsSaved(false),
      );
    }
  }, [dispatch, draftKey, firstValues, values]);

  if (isSaved && isNarrow) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('drafts.saved')}
        style={styles.draftStatus}>
        <Icon name="content-save-check-outline" color="muted" />
      </View>
    );
  }
  return isSaved === null ? null : (
    <AppText
      variant="caption"
      color={isSaved ? 'muted' : 'danger'}
      align="right"
      maxFontSizeMultiplier={1.2}
      style={styles.draftStatus}>
      {t(isSaved ? 'drafts.saved' : 'drafts.notSaved')}
    </AppText>
  );
}

/**
 * A `Screen` that is a `Form`. It takes the props of both, and `footer` holds its `SubmitButton`.
 *
 * With `draftKey` the values are stored as the user types, restored when the screen opens again,
 * and deleted once `onSubmit` succeeds. Include the record's `id` and `version` in the values:
 * a repeated save then updates the same record, and a conflict is judged by what the user saw.
 * `onSubmit` resolves to `false` if the user cancelled a confirmation, and the draft is then kept.
 */
export function FormScreen({
  draftKey,
  initialValues,
  schema,
  onSubmit,
  actions,
  footer,
  children,
  ...screenProps
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirmDiscard = useDiscardConfirmation();
  const [draft, setDraft] = useState(draftKey ? undefined : null);

  useEffect(() => {
    if (draftKey) {
      dispatch(readDraft(draftKey)).then(setDraft, () => setDraft(null));
    }
  }, [dispatch, draftKey]);

  const submitValues = async values => {
    const isSubmitted = (await onSubmit(values)) !== false;
    if (isSubmitted && draftKey) {
      await dispatch(deleteDraft(draftKey));
    }
  };
  const discardDraft = async () => {
    if (await confirmDiscard()) {
      await dispatch(deleteDraft(draftKey));
      setDraft(null);
    }
  };

  if (draft === undefined) {
    return <Screen isSurface title={screenProps.title} />;
  }
  return (
    <Form
      key={draft ? 'restored' : 'initial'}
      initialValues={{...initialValues, ...draft}}
      schema={schema}
      onSubmit={submitValues}>
      {form => (
        <Screen
          isSurface
          actions={
            <>
              {draftKey && <DraftStatus draftKey={draftKey} />}
              {actions}
            </>
          }
          footer={
            <>
              <FormError />
              {footer}
            </>
          }
          {...screenProps}>
          <ScrollBody>
            {draft && (
              <Banner
                tone="info"
                icon="history"
                message={t('drafts.restored')}
                actionLabel={t('drafts.startOver')}
                onPress={discardDraft}
              />
            )}
            {typeof children === 'function' ? children(form) : children}
          </ScrollBody>
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  draftStatus: {maxWidth: '30%', paddingRight: 12},
});
