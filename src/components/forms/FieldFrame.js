import {getIn, useFormikContext} from 'formik';
import {useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {translateError} from '@translations/formatters';
import {Row, Stack} from '../layout/Stack';
import {RevealContext} from '../layout/useReveal';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {useFieldRegistration} from './RenderedFields';

/** `error` is a schema's message, an error from `onSubmit`, or the errors of a list's elements. */
export function translateFieldError(i18n, error) {
  if (typeof error === 'string') {
    return i18n.t(error);
  }
  if (error?.key) {
    return i18n.t(error.key, error.values);
  }
  return error?.code ? translateError(i18n, error) : undefined;
}

/**
 * Binds a component to the form value at `name`. `error` is set from the first submission on,
 * and each blocked submission scrolls to the view that has `ref`.
 */
export function useFormField(name) {
  const {i18n} = useTranslation();
  const {values, errors, submitCount, isSubmitting, setFieldValue} =
    useFormikContext();
  const revealView = useContext(RevealContext);
  const ref = useRef(null);
  const handledSubmitCountRef = useRef(submitCount);
  const error =
    submitCount > 0
      ? translateFieldError(i18n, getIn(errors, name))
      : undefined;

  useEffect(() => {
    if (!isSubmitting && handledSubmitCountRef.current !== submitCount) {
      handledSubmitCountRef.current = submitCount;
      if (error && ref.current) {
        revealView(ref.current);
      }
    }
  }, [error, isSubmitting, revealView, submitCount]);

  const setValue = value => {
    setFieldValue(name, value, submitCount > 0);
  };
  return {name, value: getIn(values, name), setValue, error, ref};
}

export function FieldError({message}) {
  useAnnouncement(message);
  return message ? (
    <Row role="alert">
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="captionStrong" color="danger" isFlexible>
        {message}
      </AppText>
    </Row>
  ) : null;
}

/** Shows the error of `field`, the result of `useFormField`, so that `FormError` does not. */
export function FormFieldError({field}) {
  useFieldRegistration(field.name);
  return <FieldError message={field.error} />;
}

/** The label, hint and error around a control. `field` is the result of `useFormField`. */
export function FieldFrame({field, label, hint, children}) {
  return (
    <Stack ref={field.ref} collapsable={false} gap="xs">
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {hint && !field.error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
      <FormFieldError field={field} />
    </Stack>
  );
}
