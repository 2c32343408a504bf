import {useState} from 'react';
import {useDiscardQuestion} from '@hooks/useDiscardConfirmation';
import {BottomSheet} from '../bottomSheets/BottomSheet';
import {ConfirmationSheet} from '../bottomSheets/ConfirmationSheet';
import {Form, FormError} from './Form';

function DiscardSheet({onClosed}) {
  const [isConfirmed, setIsConfirmed] = useState(undefined);
  return (
    <ConfirmationSheet
      {...useDiscardQuestion()}
      isVisible={isConfirmed === undefined}
      onAnswer={setIsConfirmed}
      onHidden={() => onClosed(isConfirmed)}
    />
  );
}

/**
 * A `Form` in a bottom sheet that opens when mounted. It closes when `onSubmit` succeeds or the
 * user dismisses it, and then calls `onClosed`, which should unmount it.
 * Dismissing a changed form asks first, unless it `discardsSilently` because a tap restores it.
 */
export function FormSheet({
  title,
  footer,
  discardsSilently,
  onSubmit,
  onClosed,
  children,
  ...formProps
}) {
  const [status, setStatus] = useState('open');
  const submitValues = async values => {
    // The return key still works while the sheet slides out.
    if (status !== 'closed') {
      await onSubmit(values);
      setStatus('closed');
    }
  };
  const requestClose = ({dirty, isSubmitting}) =>
    setStatus(
      dirty && !isSubmitting && !discardsSilently ? 'confirming' : 'closed',
    );
  return (
    <Form onSubmit={submitValues} {...formProps}>
      {form => (
        <BottomSheet
          isVisible={status !== 'closed'}
          title={title}
          onClose={() => requestClose(form)}
          onHidden={onClosed}
          footer={
            <>
              <FormError />
              {footer}
            </>
          }>
          {typeof children === 'function' ? children(form) : children}
          {status === 'confirming' && (
            <DiscardSheet
              onClosed={isConfirmed =>
                setStatus(isConfirmed ? 'closed' : 'open')
              }
            />
          )}
        </BottomSheet>
      )}
    </Form>
  );
}
