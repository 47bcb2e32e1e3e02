import { Card, Stack } from '@mui/material';
import {
  CreateBase,
  EditBase,
  Form,
  SaveButton,
  useEditContext,
  useResourceContext,
} from 'react-admin';
import { Check } from 'react-feather';
import { Page } from './Page.jsx';
import { ErrorState, LoadingState } from './StateView.jsx';

/** A form with a pinned save button, beside which `actions` appear. */
export const PageForm = ({ actions, saveLabel, children, ...formProps }) => (
  <Form warnWhenUnsavedChanges noValidate {...formProps}>
    <Stack spacing={2}>
      {children}
      <Card
        sx={{
          position: 'sticky',
          bottom: 8,
          zIndex: 2,
          display: 'flex',
          flexWrap: 'wrap',
          justifyContent: 'flex-end',
          gap: 1,
          p: 1.5,
          boxShadow: '0 4px 20px rgb(10 61 98 / 12%)',
        }}
      >
        {actions}
        <SaveButton
          alwaysEnable
          label={saveLabel}
          icon={<Check size={18} />}
          sx={{ flexGrow: { xs: 1, sm: 0 }, minWidth: 140 }}
        />
      </Card>
    </Stack>
  </Form>
);

export const CreatePage = ({
  title,
  subtitle,
  backTo,
  redirect,
  transform,
  ...formProps
}) => {
  const listPath = `/${useResourceContext()}`;
  return (
    <CreateBase redirect={redirect ?? backTo ?? 'list'} transform={transform}>
      <Page title={title} subtitle={subtitle} backTo={backTo ?? listPath}>
        <PageForm {...formProps} />
      </Page>
    </CreateBase>
  );
};

const EditForm = props => {
  const { record, error, refetch } = useEditContext();
  if (!record) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }
  return <PageForm {...props} />;
};

export const EditPage = ({
  title,
  subtitle,
  backTo,
  redirect,
  transform,
  ...formProps
}) => {
  const listPath = `/${useResourceContext()}`;
  return (
    <EditBase
      mutationMode="pessimistic"
      redirect={redirect ?? backTo ?? 'list'}
      transform={transform}
      queryOptions={{ onError: undefined }}
    >
      <Page title={title} subtitle={subtitle} backTo={backTo ?? listPath}>
        <EditForm {...formProps} />
      </Page>
    </EditBase>
  );
};
