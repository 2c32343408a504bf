import {useState} from 'react';
import {BottomSheet} from '../bottomSheets/BottomSheet';
import {Form, FormError} from './Form';

/**
 * A `Form` in a bottom sheet that opens when mounted. It closes when `onSubmit` succeeds or the
 * user dismisses it, and then calls `onClosed`, which should unmount it.
 */
export function FormSheet({
  title,
  footer,
  onSubmit,
  onClosed,
  children,
  ...formProps
}) {
  const [isVisible, setIsVisible] = useState(true);
  const submitValues = async values => {
    // The button can still be tapped while the sheet slides out.
    if (isVisible) {
      await onSubmit(values);
      setIsVisible(false);
    }
  };
  return (
    <Form onSubmit={submitValues} {...formProps}>
      {form => (
        <BottomSheet
          isVisible={isVisible}
          title={title}
          onClose={() => setIsVisible(false)}
          onHidden={onClosed}
          footer={
            <>
              <FormError />
              {footer}
            </>
          }>
          {typeof children === 'function' ? children(form) : children}
        </BottomSheet>
      )}
    </Form>
  );
}
