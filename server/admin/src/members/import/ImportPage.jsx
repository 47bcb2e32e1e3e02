import {
  Alert,
  AlertTitle,
  Box,
  Button,
  LinearProgress,
  Stack,
  Typography,
} from '@mui/material';
import { Form, useTranslate } from 'react-admin';
import { FileText, Upload } from 'react-feather';
import { useWatch } from 'react-hook-form';
import { FileButton } from '../../components/FileButton.jsx';
import { IconTile } from '../../components/IconTile.jsx';
import { AutoGrid, Page, Section } from '../../components/Page.jsx';
import { CountryInput, LanguageInput } from '../ContactInputs.jsx';
import { FormatHelp } from './FormatHelp.jsx';
import { ImportPreview } from './ImportPreview.jsx';
import { ImportResult } from './ImportResult.jsx';
import { useMemberImport } from './useMemberImport.js';

const INITIAL_DEFAULTS = { country: null, language: 'fr' };

const FileSection = ({
  memberImport: { fileName, selectFile, isImporting },
}) => {
  const translate = useTranslate();
  return (
    <Section>
      <Stack
        direction="row"
        sx={{ mb: 2, gap: 1.5, alignItems: 'center', flexWrap: 'wrap' }}
      >
        <IconTile icon={FileText} />
        <Box sx={{ flex: '1 1 200px', overflowWrap: 'anywhere' }}>
          <Typography variant="subtitle1">
            {fileName ?? translate('memberImport.noFile')}
          </Typography>
          <Typography variant="body2" color="textSecondary">
            {translate('memberImport.fileHint')}
          </Typography>
        </Box>
        <FileButton
          accept=".csv,.tsv,.txt"
          onSelect={selectFile}
          disabled={isImporting}
          variant={fileName ? 'outlined' : 'contained'}
          startIcon={<Upload size={18} />}
        >
          {translate(
            fileName ? 'memberImport.chooseAnother' : 'memberImport.choose',
          )}
        </FileButton>
      </Stack>
      <AutoGrid minWidth={260}>
        <CountryInput
          label="memberImport.country"
          helperText="memberImport.countryHint"
          disabled={isImporting}
        />
        <LanguageInput
          helperText="memberImport.languageHint"
          readOnly={isImporting}
        />
      </AutoGrid>
    </Section>
  );
};

const PreviewError = ({ error, onRetry }) => {
  const translate = useTranslate();
  const { problem } = error.details;
  const fileMessage = problem
    ? `memberImport.problems.${problem.code}`
    : error.body.errors.file;
  return (
    <Alert
      severity="error"
      action={
        !fileMessage && (
          <Button color="inherit" onClick={() => onRetry()}>
            {translate('common.retry')}
          </Button>
        )
      }
    >
      <AlertTitle>{translate('memberImport.refused')}</AlertTitle>
      {translate(fileMessage ?? error.message, problem)}
    </Alert>
  );
};

const ImportOutcome = ({ memberImport }) => {
  const translate = useTranslate();
  const { preview, result } = memberImport;
  if (result) {
    return <ImportResult report={result} />;
  }
  if (preview.isFetching) {
    return (
      <Section title="memberImport.reading">
        <LinearProgress aria-label={translate('memberImport.reading')} />
      </Section>
    );
  }
  if (preview.data) {
    return <ImportPreview report={preview.data} memberImport={memberImport} />;
  }
  return (
    <>
      {preview.error && (
        <PreviewError error={preview.error} onRetry={preview.refetch} />
      )}
      <FormatHelp />
    </>
  );
};

const ImportSteps = () => {
  const [country, language] = useWatch({ name: ['country', 'language'] });
  const memberImport = useMemberImport({ country, language });
  return (
    <Stack spacing={2}>
      <FileSection memberImport={memberImport} />
      <ImportOutcome memberImport={memberImport} />
    </Stack>
  );
};

export const ImportPage = () => (
  <Page
    title="memberImport.title"
    subtitle="memberImport.subtitle"
    backTo="/members"
  >
    <Form resource="members" defaultValues={INITIAL_DEFAULTS}>
      <ImportSteps />
    </Form>
  </Page>
);
