import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { Formik } from 'formik';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod/v3';
import { FormField } from '../../src/components/FormField';
import { TextField } from '../../src/components/TextField';
import { createFormValidator } from '../../src/utils/createFormValidator';
import { renderWithRuntime } from '../support/renderWithRuntime';

describe('TextField', () => {
  test('an error replaces the hint and is announced', async () => {
    await renderWithRuntime(
      <TextField label="Amount" hint="In euros" error="Too low" />,
    );

    expect(screen.getByRole('alert')).toHaveTextContent('Too low');
    expect(screen.queryByText('In euros')).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Too low',
    );
  });

  test('the counter can pass its limit, since the input is never truncated', async () => {
    await renderWithRuntime(
      <TextField label="Message" counter={{ count: 141, limit: 140 }} />,
    );

    expect(screen.getByText('141/140')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).not.toHaveProp('maxLength');
  });

  test('a password is hidden until it is revealed', async () => {
    await renderWithRuntime(<TextField label="Password" secureTextEntry />);
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
    expect(
      screen.getByRole('button', { name: 'Hide password' }),
    ).toBeOnTheScreen();
  });
});

describe('FormField', () => {
  const validate = createFormValidator(
    z.object({ email: z.string().email('unexpected') }),
  );

  const renderForm = formikProps =>
    renderWithRuntime(
      <Formik
        initialValues={{ email: '' }}
        validate={validate}
        onSubmit={jest.fn()}
        {...formikProps}
      >
        <FormField name="email" label="E-mail" />
      </Formik>,
    );

  test('shows the translated error code once the field loses focus', async () => {
    await renderForm();
    await fireEventAsync.changeText(screen.getByLabelText('E-mail'), 'awa@');
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(screen.getByLabelText('E-mail'), 'blur');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Something went wrong/,
    );
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('awa@');
  });

  test('keeps an error from the server until the value changes', async () => {
    await renderForm({
      initialValues: { email: 'awa@example.org' },
      initialErrors: { email: 'email_taken' },
      initialTouched: { email: true },
    });

    await fireEventAsync(screen.getByLabelText('E-mail'), 'blur');
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await fireEventAsync.changeText(
      screen.getByLabelText('E-mail'),
      'fatou@example.org',
    );
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('createFormValidator reports the first issue of each field', () => {
  const validate = createFormValidator(
    z.object({
      email: z.string().min(1, 'required').email('invalid_email'),
      city: z.string(),
    }),
  );

  expect(validate({ email: '', city: '' })).toEqual({ email: 'required' });
  expect(validate({ email: 'awa@example.org', city: '' })).toEqual({});
});
