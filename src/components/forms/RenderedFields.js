import {createContext, useContext, useEffect, useState} from 'react';

// Two contexts, so that a field which mounts does not render the other fields again.
const NamesContext = createContext([]);
const SetNamesContext = createContext(null);

/** Keeps the names of the fields inside it that can show an error. */
export function RenderedFields({children}) {
  const [names, setNames] = useState([]);
  return (
    <SetNamesContext value={setNames}>
      <NamesContext value={names}>{children}</NamesContext>
    </SetNamesContext>
  );
}

export function useFieldRegistration(name) {
  const setNames = useContext(SetNamesContext);
  useEffect(() => {
    setNames(current => [...current, name]);
    return () => setNames(current => current.filter(other => other !== name));
  }, [name, setNames]);
}

export function useRenderedFieldNames() {
  return useContext(NamesContext);
}
