import {createContext, useCallback, useContext, useState} from 'react';
import {ConfirmationSheet} from '@components/bottomSheets/ConfirmationSheet';

const ConfirmationContext = createContext(null);

export function ConfirmationProvider({children}) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    question => new Promise(resolve => setRequest({question, resolve})),
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationSheet
          {...request.question}
          isVisible={request.isConfirmed === undefined}
          onAnswer={isConfirmed => setRequest({...request, isConfirmed})}
          onHidden={() => request.resolve(request.isConfirmed)}
        />
      )}
    </ConfirmationContext>
  );
}

/**
 * Returns a function that asks the user and resolves once the sheet has closed. iOS cannot present
 * it while another sheet is open, so a sheet renders a `ConfirmationSheet` as its child instead.
 *
 * @returns {(question: import('@components/bottomSheets/ConfirmationSheet').Question) => Promise<boolean>}
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
