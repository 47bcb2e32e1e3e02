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
import { buildFormData } from '../api/requestApi.js';
import { FileButton, IMAGE_TYPES } from '../components/FileButton.jsx';
import { useApiMutation } from '../hooks/useApi.js';

// Drafts stay in memory, so that no personal text remains on a shared device.
const draftByPath = new Map();

// A retry of an unchanged draft keeps its id, so the server stores it once.
const createDraft = ({ body = '', image = null } = {}) => ({
  body,
  image,
  clientMessageId: crypto.getRandomValues(new Uint32Array(4)).join('-'),
});

export const ReplyForm = ({ path }) => {
  const translate = useTranslate();
  const [draft, setDraft] = useState(
    () => draftByPath.get(path) ?? createDraft(),
  );
  const reply = useApiMutation(path, {
    onSuccess: () => changeDraft({ body: '', image: null }),
  });
  const [fieldError] = Object.values(reply.error?.body?.errors ?? {});

  function changeDraft(changes) {
    draftByPath.set(path, createDraft({ ...draft, ...changes }));
    setDraft(draftByPath.get(path));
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
          disabled={!draft.body.trim() && !draft.image}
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
      {fieldError && (
        <FormHelperText error role="alert">
          {translate(fieldError)}
        </FormHelperText>
      )}
    </Box>
  );
};
