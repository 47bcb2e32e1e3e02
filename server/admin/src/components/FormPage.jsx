import { Card, Stack } from '@mui/material';
import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import {
  CreateBase,
  EditBase,
  Form,
  SaveButton,
  useEditContext,
  useRecordContext,
  useResourceContext,
} from 'react-admin';
import { Check } from 'react-feather';
import { useFormState, useWatch } from 'react-hook-form';
import { UPLOAD_MUTATION_KEY } from '../hooks/useUpload.js';
import { ConflictDialog } from './ConflictDialog.jsx';
import { Page } from './Page.jsx';
import { ErrorState, LoadingState } from './StateView.jsx';

// A save during an upload would leave that file out.
const PageSaveButton = ({ label, getLabel }) => {
  const values = useWatch();
  const record = useRecordContext();
  const { isSubmitting } = useFormState();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const isBusy = isUploading || isSubmitting;
  return (
    <SaveButton
      alwaysEnable={!isBusy}
      disabled={isBusy}
      label={getLabel?.(values, record) ?? label}
      icon={<Check size={18} />}
      sx={{
        flex: { xs: '1 1 0', sm: 'none' },
        minWidth: { xs: 120, sm: 140 },
        px: { xs: 1, sm: 2 },
        gap: 1,
      }}
    />
  );
};

/** A page's main action, pinned to the bottom of the screen. */
export const ActionBar = ({ children }) => (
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
    {children}
  </Card>
);

/**
 * A form with a pinned save button, beside which `actions` appear.
 * `getSaveLabel(values, record)` returns a label that follows the form's values.
 */
export const PageForm = ({
  actions,
  saveLabel,
  getSaveLabel,
  children,
  ...formProps
}) => (
  <Form warnWhenUnsavedChanges noValidate {...formProps}>
    <Stack spacing={2}>
      {children}
      <ActionBar>
        {actions}
        <PageSaveButton label={saveLabel} getLabel={getSaveLabel} />
      </ActionBar>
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

/** `id` and `resource` default to the route's. A `backTo` of false hides the back button. */
export const EditPage = ({
  title,
  subtitle,
  backTo,
  redirect,
  transform,
  id,
  resource,
  ...formProps
}) => {
  const resourceName = useResourceContext({ resource });
  const listPath = `/${resourceName}`;
  const queryClient = useQueryClient();
  const [conflictingUpdate, setConflictingUpdate] = useState(null);

  // A read that started before the save would overwrite the saved record in the cache.
  const cancelRecordReads = () =>
    queryClient.cancelQueries({ queryKey: [resourceName, 'getOne'] });

  // The form itself notifies of every failure.
  function handleSaveError(error, update) {
    if (error.code === 'version_conflict') {
      setConflictingUpdate(update);
    }
  }

  return (
    <EditBase
      id={id}
      resource={resource}
      mutationMode="pessimistic"
      mutationOptions={{
        onMutate: cancelRecordReads,
        onError: handleSaveError,
      }}
      redirect={redirect ?? backTo ?? 'list'}
      transform={transform}
      queryOptions={{ onError: undefined }}
    >
      <Page title={title} subtitle={subtitle} backTo={backTo ?? listPath}>
        <EditForm {...formProps} />
      </Page>
      {conflictingUpdate && (
        <ConflictDialog
          update={conflictingUpdate}
          onClose={() => setConflictingUpdate(null)}
        />
      )}
    </EditBase>
  );
};
