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
      // Validating again on blur would erase an error that the server reported.
      onBlur={() => setTouched(true, !error)}
      error={touched && error ? getErrorMessage(error, errorValues) : undefined}
      {...textFieldProps}
    />
  );
};
