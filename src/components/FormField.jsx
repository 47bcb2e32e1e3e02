import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

/**
 * A TextField bound to the Formik field name. The field's error is a code from
 * errors:fields, interpolated with errorValues, or a full key such as
 * 'donations:amount.tooLow'. It shows once the field is touched.
 */
export const FormField = ({ name, errorValues, ...textFieldProps }) => {
  const { t } = useTranslation('errors');
  const [field, { error, touched }, { setValue, setTouched }] = useField(name);
  const translateError = () =>
    t(
      [error.includes(':') ? error : `fields.${error}`, 'fields.invalid'],
      errorValues,
    );

  return (
    <TextField
      value={field.value}
      onChangeText={text => setValue(text)}
      // Validating on blur would erase an error that the server reported.
      onBlur={() => setTouched(true, !error)}
      error={touched && error ? translateError() : undefined}
      {...textFieldProps}
    />
  );
};
