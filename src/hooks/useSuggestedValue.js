import {getIn, useFormikContext} from 'formik';
import {useEffect, useRef} from 'react';

/** Makes the form value at `name` follow changes of `suggestion`, until the user enters another value. */
export function useSuggestedValue(name, suggestion) {
  const {values, setFieldValue} = useFormikContext();
  const value = getIn(values, name);
  const previousSuggestionRef = useRef(suggestion);
  useEffect(() => {
    const previousSuggestion = previousSuggestionRef.current;
    previousSuggestionRef.current = suggestion;
    if (suggestion !== previousSuggestion && value === previousSuggestion) {
      setFieldValue(name, suggestion);
    }
  }, [name, setFieldValue, suggestion, value]);
}
