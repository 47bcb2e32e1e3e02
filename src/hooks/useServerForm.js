import { useFormik } from 'formik';
import { z } from 'zod/v3';

import { createFormValidator } from '../utils/createFormValidator';
import { useIsOffline } from './useIsOffline';

/**
 * A Formik form that `onSubmit(values)` sends to the server. `rules` maps fields to
 * zod schemas. When `onSubmit` rejects, the errors of those fields show beside them,
 * any other error becomes `status`, and the values stay.
 */
export const useServerForm = ({ initialValues, rules, onSubmit }) => {
  const isOffline = useIsOffline();

  const form = useFormik({
    initialValues,
    validateOnMount: true,
    validate: createFormValidator(z.object(rules)),
    onSubmit: async (values, { setErrors, setStatus, setTouched }) => {
      setStatus(undefined);
      try {
        await onSubmit(values);
        // The fields of a following step start without errors.
        setTouched({}, false);
      } catch (error) {
        const fieldNames = Object.keys(error.fieldErrors ?? {});
        if (fieldNames.some(fieldName => fieldName in rules)) {
          setErrors(error.fieldErrors);
        } else {
          setStatus(error);
        }
      }
    },
  });

  // The keyboard's return key submits too, and must obey the button's disabled state.
  const submitForm = () => {
    if (!form.isSubmitting && !isOffline) {
      form.submitForm();
    }
  };

  return { ...form, submitForm };
};
