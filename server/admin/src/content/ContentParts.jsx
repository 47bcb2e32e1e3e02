import { Skeleton } from '@mui/material';
import { lazy, Suspense } from 'react';
import {
  BooleanInput,
  maxLength,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { ChipFilter, SearchFilter } from '../components/Filters.jsx';
import { Section } from '../components/Page.jsx';
import { StatusTag } from '../components/Tag.jsx';

const RichTextEditor = lazy(() => import('./RichTextEditor.jsx'));

const PUBLICATION_CHOICES = [
  { id: 'true', name: 'content.publishedFilter' },
  { id: 'false', name: 'content.draftsFilter' },
];

export const ContentFilters = () => (
  <>
    <SearchFilter />
    <ChipFilter source="published" choices={PUBLICATION_CHOICES} />
  </>
);

export const PublicationTag = ({ record }) => (
  <StatusTag status={record.published ? 'published' : 'draft'} />
);

export const RequiredTextInput = ({
  source,
  maxCharacterCount = 200,
  ...inputProps
}) => (
  <TextInput
    source={source}
    label={`fields.${source}`}
    validate={[required(), maxLength(maxCharacterCount)]}
    {...inputProps}
  />
);

export const BodyInput = () => (
  <Suspense fallback={<Skeleton variant="rounded" height={310} />}>
    <RichTextEditor source="body" label="fields.body" />
  </Suspense>
);

/** `notifiesUsers` says that the first publication of this kind of content sends notifications. */
export const PublicationSection = ({ notifiesUsers, children }) => {
  const record = useRecordContext();
  const notificationHint = record?.publishedAt
    ? 'content.notifiedHint'
    : 'content.notifyHint';
  return (
    <Section title="content.publication">
      <BooleanInput
        source="published"
        label="fields.published"
        helperText={notifiesUsers ? notificationHint : 'content.draftHint'}
      />
      {children}
    </Section>
  );
};
