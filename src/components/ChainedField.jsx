import { useFormikContext } from 'formik';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { FormField } from './FormField';

/**
 * A FormField whose return key focuses `nextRef`, or submits the form when there is none.
 * After a refused submission the first invalid field takes focus, which scrolls it into view.
 */
export const ChainedField = ({ ref, nextRef, ...fieldProps }) => {
  const { submitForm, submitCount, isSubmitting, errors } = useFormikContext();
  const inputRef = useRef(null);
  const handledSubmitCountRef = useRef(submitCount);
  const hasFirstError = Object.keys(errors)[0] === fieldProps.name;

  useImperativeHandle(ref, () => inputRef.current);

  useEffect(() => {
    if (!isSubmitting && submitCount !== handledSubmitCountRef.current) {
      handledSubmitCountRef.current = submitCount;
      if (hasFirstError) {
        inputRef.current.focus();
      }
    }
  }, [isSubmitting, submitCount, hasFirstError]);

  return (
    <FormField
      ref={inputRef}
      returnKeyType={nextRef ? 'next' : 'done'}
      submitBehavior={nextRef ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextRef ? () => nextRef.current.focus() : submitForm}
      {...fieldProps}
    />
  );
};
