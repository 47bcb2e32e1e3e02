import {
  Box,
  Chip,
  FormHelperText,
  IconButton,
  Stack,
  TextField,
} from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import { Image, Send } from 'react-feather';
import { MAX_IMAGE_BYTES } from '../../../src/content/limits.js';
import { buildFormData } from '../api/requestApi.js';
import { FileButton, IMAGE_TYPES } from '../components/FileButton.jsx';
import { useApiMutation } from '../hooks/useApi.js';
import { generateRequestId } from '../utils/generateRequestId.js';

// Drafts stay in memory, so that no personal text remains on a shared device.
const draftByPath = new Map();

export const clearReplyDrafts = () => draftByPath.clear();

// A retry of an unchanged draft keeps its id, so the server stores it once.
const createDraft = ({ body = '', image = null } = {}) => ({
  body,
  image,
  clientMessageId: generateRequestId(),
});

export const ReplyForm = ({ path }) => {
  const translate = useTranslate();
  const [draft, setDraft] = useState(
    () => draftByPath.get(path) ?? createDraft(),
  );
  const reply = useApiMutation(path, {
    onSuccess: () => changeDraft({ body: '', image: null }),
  });
  const isImageTooLarge = draft.image?.size > MAX_IMAGE_BYTES;
  const [errorCode] = isImageTooLarge
    ? ['file_too_large']
    : Object.values(reply.error?.fieldErrors ?? {});

  function changeDraft(changes) {
    draftByPath.set(path, createDraft({ ...draft, ...changes }));
    setDraft(draftByPath.get(path));
    reply.reset();
  }

  function sendReply(event) {
    event.preventDefault();
    const { image, ...fields } = draft;
    reply.mutate(image ? buildFormData({ ...fields, image }) : fields);
  }

  return (
    <Box
      component="form"
      onSubmit={sendReply}
      sx={{ p: 1.5, borderTop: 1, borderColor: 'divider' }}
    >
      {draft.image && (
        <Chip
          label={draft.image.name}
          onDelete={() => changeDraft({ image: null })}
          sx={{ mb: 1 }}
        />
      )}
      <Stack direction="row" sx={{ gap: 1, alignItems: 'flex-end' }}>
        <FileButton
          Component={IconButton}
          accept={IMAGE_TYPES}
          aria-label={translate('inbox.attach')}
          disabled={reply.isPending}
          onSelect={image => changeDraft({ image })}
        >
          <Image size={20} />
        </FileButton>
        <TextField
          multiline
          maxRows={6}
          size="small"
          margin="none"
          placeholder={translate('inbox.reply')}
          value={draft.body}
          onChange={event => changeDraft({ body: event.target.value })}
          slotProps={{
            htmlInput: {
              'aria-label': translate('inbox.reply'),
              readOnly: reply.isPending,
            },
          }}
        />
        <IconButton
          type="submit"
          aria-label={translate('inbox.send')}
          disabled={isImageTooLarge || (!draft.body.trim() && !draft.image)}
          loading={reply.isPending}
          sx={{
            color: 'common.white',
            bgcolor: 'primary.main',
            '&:hover': { bgcolor: 'primary.dark' },
            '&:disabled': { bgcolor: 'divider' },
          }}
        >
          <Send size={18} />
        </IconButton>
      </Stack>
      {errorCode && (
        <FormHelperText error role="alert">
          {translate(`fieldErrors.${errorCode}`)}
        </FormHelperText>
      )}
    </Box>
  );
};
