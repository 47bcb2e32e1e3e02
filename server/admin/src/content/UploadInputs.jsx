import { Box, FormHelperText, IconButton, Link, Stack } from '@mui/material';
import { InputHelperText, required, useInput, useTranslate } from 'react-admin';
import { FileText, Upload, X } from 'react-feather';
import { selectImageSize } from '../../../src/lib/imageSizes.js';
import { FileButton, IMAGE_TYPES } from '../components/FileButton.jsx';
import { IconTile } from '../components/IconTile.jsx';
import { useUpload } from '../hooks/useUpload.js';

const MAX_GALLERY_IMAGE_COUNT = 10;

const UploadButton = ({
  upload,
  accept,
  label,
  hint,
  fieldState,
  isEmpty,
  disabled,
}) => {
  const translate = useTranslate();
  const errorMessage = upload.errorMessage ?? fieldState.error?.message;
  return (
    <div>
      <FileButton
        accept={accept}
        onSelect={upload.mutate}
        loading={upload.isPending}
        disabled={disabled}
        variant="outlined"
        fullWidth
        startIcon={<Upload size={18} />}
        sx={
          isEmpty
            ? {
                minHeight: 104,
                borderStyle: 'dashed',
                bgcolor: 'background.default',
              }
            : undefined
        }
      >
        {translate(label)}
      </FileButton>
      <FormHelperText error={Boolean(errorMessage)} aria-live="polite">
        <InputHelperText error={errorMessage} helperText={hint} />
        {upload.errorMessage === 'fieldErrors.file_too_large' &&
          ` ${translate(hint)}`}
      </FormHelperText>
    </div>
  );
};

const ImagePreview = ({ url, onRemove }) => {
  const translate = useTranslate();
  return (
    <Box sx={{ position: 'relative' }}>
      <Box
        component="img"
        src={selectImageSize(url, 'medium')}
        alt={translate('uploads.preview')}
        sx={{
          display: 'block',
          width: '100%',
          aspectRatio: '1.6',
          objectFit: 'cover',
          borderRadius: 1,
        }}
      />
      <IconButton
        aria-label={translate('uploads.removeImage')}
        onClick={onRemove}
        sx={{
          position: 'absolute',
          top: 6,
          right: 6,
          '&, &:hover': { bgcolor: 'background.paper' },
        }}
      >
        <X size={18} />
      </IconButton>
    </Box>
  );
};

export const ImageInput = ({ source }) => {
  const { field, fieldState } = useInput({ source });
  const upload = useUpload('images', ({ imageUrl }) =>
    field.onChange(imageUrl),
  );
  return (
    <Stack spacing={1.5}>
      {field.value && (
        <ImagePreview url={field.value} onRemove={() => field.onChange(null)} />
      )}
      <UploadButton
        upload={upload}
        accept={IMAGE_TYPES}
        label={field.value ? 'uploads.replaceImage' : 'uploads.addImage'}
        hint="uploads.imageHint"
        fieldState={fieldState}
        isEmpty={!field.value}
      />
    </Stack>
  );
};

export const GalleryInput = ({ source }) => {
  const { field, fieldState } = useInput({ source });
  const urls = field.value || [];
  const upload = useUpload('images', ({ imageUrl }) =>
    field.onChange([...urls, imageUrl]),
  );
  return (
    <Stack spacing={1.5}>
      {urls.length > 0 && (
        <Box sx={{ display: 'grid', gap: 1, gridTemplateColumns: '1fr 1fr' }}>
          {urls.map(url => (
            <ImagePreview
              key={url}
              url={url}
              onRemove={() =>
                field.onChange(urls.filter(otherUrl => otherUrl !== url))
              }
            />
          ))}
        </Box>
      )}
      <UploadButton
        upload={upload}
        accept={IMAGE_TYPES}
        label="uploads.addImage"
        hint="uploads.imageHint"
        fieldState={fieldState}
        isEmpty={urls.length === 0}
        disabled={urls.length >= MAX_GALLERY_IMAGE_COUNT}
      />
    </Stack>
  );
};

export const PdfInput = ({ source }) => {
  const translate = useTranslate();
  const { field, fieldState } = useInput({
    source,
    validate: required('uploads.pdfRequired'),
  });
  const upload = useUpload('report-files', ({ fileUrl }) =>
    field.onChange(fileUrl),
  );
  const uploadedFileName = upload.isSuccess && upload.variables.name;
  return (
    <Stack spacing={1.5}>
      {field.value && (
        <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
          <IconTile icon={FileText} />
          <Link
            href={field.value}
            target="_blank"
            sx={{ fontWeight: 600, overflowWrap: 'anywhere' }}
          >
            {uploadedFileName || translate('uploads.openPdf')}
          </Link>
        </Stack>
      )}
      <UploadButton
        upload={upload}
        accept="application/pdf"
        label={field.value ? 'uploads.replacePdf' : 'uploads.addPdf'}
        hint="uploads.pdfHint"
        fieldState={fieldState}
        isEmpty={!field.value}
      />
    </Stack>
  );
};
