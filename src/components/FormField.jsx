import { useField } from 'formik';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { TextField } from './TextField';

/**
 * A TextField bound to the Formik field name. The field's error is a snake_case
 * code, translated with errorValues and shown once the field is touched.
 */
export const FormField = ({ name, errorValues, ...textFieldProps }) => {
  const getErrorMessage = useErrorMessage();
  const [field, { error, touched }, { setValue, setTouched }] = useField(name);

  return (
    <TextField
      value={field.value}
      onChangeText={text => setValue(text)}
      // Forms validate on mount and on change. Validating on blur too would erase
      // the errors that the server reported, in every field.
      onBlur={() => setTouched(true, false)}
      error={touched && error ? getErrorMessage(error, errorValues) : undefined}
      {...textFieldProps}
    />
  );
};
