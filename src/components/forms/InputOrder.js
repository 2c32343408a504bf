import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Platform} from 'react-native';

const DOCUMENT_POSITION_FOLLOWING = 4;
const NUMBER_PAD_MODES = ['decimal', 'numeric', 'tel'];

const InputOrderContext = createContext(null);

function compareInputs(first, second) {
  return first.compareDocumentPosition(second) === DOCUMENT_POSITION_FOLLOWING
    ? -1
    : 1;
}

/** Keeps a list of the text inputs inside it, in the order in which they appear. */
export function InputOrder({children}) {
  const [inputs, setInputs] = useState([]);
  const value = useMemo(
    () => ({inputs: [...inputs].sort(compareInputs), setInputs}),
    [inputs],
  );
  return <InputOrderContext value={value}>{children}</InputOrderContext>;
}

/** Returns the props that make an input's return key focus the next input, if there is one. */
export function useReturnKeyProps({multiline, inputMode}) {
  const {inputs, setInputs} = useContext(InputOrderContext);
  const ref = useRef(null);
  useEffect(() => {
    const input = ref.current;
    setInputs(current => [...current, input]);
    return () => setInputs(current => current.filter(other => other !== input));
  }, [setInputs]);

  const index = inputs.indexOf(ref.current);
  const nextInput = index >= 0 && inputs[index + 1];
  // The number pads of iOS have no return key, but a Done button whose label is set only once.
  const hasDoneButton =
    Platform.OS === 'ios' && NUMBER_PAD_MODES.includes(inputMode);
  if (!nextInput || multiline || hasDoneButton) {
    return {ref};
  }
  return {
    ref,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInput.focus(),
  };
}
