import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { useState } from 'react';
import {
  Form,
  useRecordContext,
  useRedirect,
  useResourceContext,
  useTranslate,
} from 'react-admin';
import { Trash2 } from 'react-feather';
import { useFormContext } from 'react-hook-form';
import { useApiMutation } from '../hooks/useApi.js';

/**
 * A button that confirms in a dialog, then calls `path`. Inputs in `children`
 * form the request body, which is otherwise `body`. Text props are translation keys.
 */
export const ActionButton = ({
  label,
  icon: Icon,
  title = label,
  message,
  messageArgs,
  confirmLabel = label,
  path,
  method,
  body,
  successMessage,
  onSuccess,
  defaultValues = {},
  transform = values => values,
  children,
  color = 'primary',
  variant = 'outlined',
  sx,
}) => {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const mutation = useApiMutation(path, {
    method,
    successMessage,
    onSuccess(result) {
      closeDialog();
      onSuccess?.(result);
    },
  });

  return (
    <>
      <Button
        color={color}
        variant={variant}
        sx={sx}
        startIcon={Icon && <Icon size={18} />}
        onClick={() => setIsOpen(true)}
      >
        {translate(label)}
      </Button>
      {/* React events cross portals, so this submit would also reach an enclosing form. */}
      <Dialog
        open={isOpen}
        onClose={closeDialog}
        onSubmit={event => event.stopPropagation()}
        fullWidth
        maxWidth="xs"
      >
        <Form
          record={defaultValues}
          noValidate
          onSubmit={values =>
            mutation.submit(children ? transform(values) : body)
          }
        >
          <DialogTitle>{translate(title, messageArgs)}</DialogTitle>
          <DialogContent sx={{ pb: 0 }}>
            {message && (
              <DialogContentText sx={{ mb: 1 }}>
                {translate(message, messageArgs)}
              </DialogContentText>
            )}
            {children}
          </DialogContent>
          <DialogActions>
            <Button color="inherit" onClick={closeDialog}>
              {translate('ra.action.cancel')}
            </Button>
            <Button
              type="submit"
              variant="contained"
              color={color}
              loading={mutation.isPending}
            >
              {translate(confirmLabel)}
            </Button>
          </DialogActions>
        </Form>
      </Dialog>
    </>
  );
};

export const DeleteRecordButton = ({
  message = 'common.deleteWarning',
  redirectTo,
}) => {
  const resource = useResourceContext();
  const { id } = useRecordContext();
  const redirect = useRedirect();
  const form = useFormContext();
  return (
    <ActionButton
      label="ra.action.delete"
      title="common.deleteTitle"
      message={message}
      icon={Trash2}
      color="error"
      variant="text"
      sx={{ mr: 'auto' }}
      path={`${resource}/${id}`}
      method="DELETE"
      successMessage="common.deleted"
      onSuccess={() => {
        // Unsaved edits of a deleted record must not ask for confirmation.
        form?.reset();
        redirect(redirectTo ?? `/${resource}`);
      }}
    />
  );
};
