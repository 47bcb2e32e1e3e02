import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import {
  useDataProvider,
  useEditContext,
  useNotify,
  useTranslate,
} from 'react-admin';

/** Resolves an `update` that the server refused because a colleague saved first. */
export const ConflictDialog = ({ update, onClose }) => {
  const translate = useTranslate();
  const notify = useNotify();
  const dataProvider = useDataProvider();
  const { resource, record, refetch } = useEditContext();

  async function loadLatestVersion() {
    await refetch();
    onClose();
  }

  // Only the fields edited here are sent, so the colleague's other changes stay.
  const overwrite = useMutation({
    async mutationFn() {
      const { data: latestRecord } = await dataProvider.getOne(resource, {
        id: record.id,
      });
      await dataProvider.update(resource, {
        id: record.id,
        data: { ...update.data, version: latestRecord.version },
        previousData: record,
      });
      notify('common.saved');
      await loadLatestVersion();
    },
    onError: error => notify(error.message, { type: 'error' }),
  });

  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="sm">
      <DialogTitle>{translate('conflict.title')}</DialogTitle>
      <DialogContent>
        <DialogContentText>{translate('conflict.message')}</DialogContentText>
      </DialogContent>
      <DialogActions>
        <Button color="inherit" onClick={onClose}>
          {translate('ra.action.cancel')}
        </Button>
        <Button onClick={loadLatestVersion}>
          {translate('conflict.discard')}
        </Button>
        <Button
          variant="contained"
          loading={overwrite.isPending}
          onClick={() => overwrite.mutate()}
        >
          {translate('conflict.overwrite')}
        </Button>
      </DialogActions>
    </Dialog>
  );
};
