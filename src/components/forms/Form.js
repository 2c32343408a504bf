import {Formik, getIn, useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {translateError} from '@translations/formatters';
import {Button} from '../buttons/Button';
import {Banner} from '../feedback/Banner';
import {InputOrder} from './InputOrder';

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
      <Formik
        initialValues={initialValues}
        validationSchema={schema}
        validateOnBlur={false}
        onSubmit={submitValues}>
        {children}
      </Formik>
    </InputOrder>
  );
}

/** Shows the error of the last submission, if no field does. */
export function FormError() {
  const {i18n} = useTranslation();
  const {status} = useFormikContext();
  return status ? (
    <Banner role="alert" tone="danger" message={translateError(i18n, status)} />
  ) : null;
}

export function SubmitButton(props) {
  const {submitForm, isSubmitting} = useFormikContext();
  return <Button onPress={submitForm} isLoading={isSubmitting} {...props} />;
}
