import {Formik, getIn, useFormikContext} from 'formik';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {translateError} from '@translations/formatters';
import {Button} from '../buttons/Button';
import {Banner} from '../feedback/Banner';
import {translateFieldError} from './FieldFrame';
import {InputOrder} from './InputOrder';
import {RenderedFields, useRenderedFieldNames} from './RenderedFields';

/**
 * Holds the values of the fields inside it. `onSubmit` receives them validated and cast by `schema`.
 * If it rejects, the values stay, and the error appears beside the field that it names, or else
 * in `FormError`. `children` may be a function of the Formik state.
 *
 * @param {{initialValues: object, schema: import('yup').Schema, onSubmit: (values: object) => Promise<void>}} props
 */
export function Form({initialValues, schema, onSubmit, children}) {
  const submitValues = async (values, {setFieldError, setStatus}) => {
    Keyboard.dismiss();
    setStatus(undefined);
    try {
      await onSubmit(schema.cast(values));
    } catch (error) {
      if (error.field && getIn(values, error.field) !== undefined) {
        setFieldError(error.field, {code: error.code, values: error.values});
      } else {
        setStatus(error);
      }
    }
  };
  return (
    <InputOrder>
      <RenderedFields>
        <Formik
          initialValues={initialValues}
          validationSchema={schema}
          validateOnBlur={false}
          onSubmit={submitValues}>
          {children}
        </Formik>
      </RenderedFields>
    </InputOrder>
  );
}

/** Lists the messages of Formik's `errors`, which are nested like the values. */
function listErrorMessages(i18n, errors) {
  return Object.values(errors ?? {}).flatMap(error => {
    const message = translateFieldError(i18n, error);
    if (!message) {
      return listErrorMessages(i18n, error);
    }
    // A schema's message, such as "Fill in this field", is worded to appear beside its field.
    return error.code ? message : i18n.t('common.hiddenFieldError', {message});
  });
}

/** Returns the message of a field error that blocks the submission, unless a field shows one. */
function useHiddenFieldMessage() {
  const {i18n} = useTranslation();
  const {errors, submitCount} = useFormikContext();
  const isShownByField = useRenderedFieldNames().some(name =>
    translateFieldError(i18n, getIn(errors, name)),
  );
  const [message] =
    submitCount > 0 && !isShownByField ? listErrorMessages(i18n, errors) : [];
  // A change that removes an invalid field is rendered before validation clears its error.
  return useDeferredValue(message);
}

/** Shows the error of the last submission, if no field does. */
export function FormError() {
  const {i18n} = useTranslation();
  const {status} = useFormikContext();
  const message =
    useHiddenFieldMessage() ?? (status && translateError(i18n, status));
  return message ? (
    <Banner role="alert" tone="danger" message={message} />
  ) : null;
}

export function SubmitButton(props) {
  const {submitForm, isSubmitting} = useFormikContext();
  return <Button onPress={submitForm} isLoading={isSubmitting} {...props} />;
}
