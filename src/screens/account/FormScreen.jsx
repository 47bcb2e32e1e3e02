import { FormikProvider } from 'formik';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';

/** A screen around a useServerForm result. `submit` is the props of its pinned button. */
export const FormScreen = ({ form, title, submit, children }) => (
  <FormikProvider value={form}>
    <Screen
      header={<Header title={title} />}
      footer={<SubmitButton {...submit} />}
    >
      {children}
    </Screen>
  </FormikProvider>
);
