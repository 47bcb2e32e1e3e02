import { useFormikContext } from 'formik';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button } from './Button';
import { Notice } from './Notice';

/** Submits the enclosing useServerForm, below the error of its last attempt. Disabled offline. */
export const SubmitButton = ({ disabled = false, ...buttonProps }) => {
  const { status, isSubmitting, submitForm } = useFormikContext();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  return (
    <>
      {status ? (
        <Notice tone="danger" message={getErrorMessage(status)} />
      ) : null}
      <Button
        busy={isSubmitting}
        disabled={disabled || isOffline}
        onPress={submitForm}
        {...buttonProps}
      />
    </>
  );
};
