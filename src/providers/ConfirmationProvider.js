import {createContext, useCallback, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/text/AppText';

const ConfirmationContext = createContext(null);

export function ConfirmationProvider({children}) {
  const {t} = useTranslation();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    options => new Promise(resolve => setRequest({...options, resolve})),
    [],
  );
  const setAnswer = isConfirmed => setRequest({...request, isConfirmed});

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <BottomSheet
          isVisible={request.isConfirmed === undefined}
          title={request.title}
          onClose={() => setAnswer(false)}
          onHidden={() => request.resolve(request.isConfirmed)}
          footer={
            <>
              <Button
                variant={request.isDestructive ? 'destructive' : 'primary'}
                label={request.confirmLabel}
                onPress={() => setAnswer(true)}
              />
              <Button
                variant="text"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => setAnswer(false)}
              />
            </>
          }>
          <AppText color="muted">{request.message}</AppText>
        </BottomSheet>
      )}
    </ConfirmationContext>
  );
}

/**
 * Returns a function that asks the user and resolves once the sheet has closed.
 * Do not call it while another sheet is open: iOS presents one modal at a time.
 *
 * @returns {(options: {title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean}) => Promise<boolean>}
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
