import { Image } from '@tiptap/extension-image';
import { StarterKit } from '@tiptap/starter-kit';
import { RichTextInput } from 'ra-input-rich-text';
import { useMemo } from 'react';
import { required, useTranslate } from 'react-admin';
import { colors, tones } from '../tokens.js';
import { cleanPastedHtml } from './cleanPastedHtml.js';
import { RichTextToolbar } from './RichTextToolbar.jsx';

// The editor offers only what the server's sanitiser keeps.
const EXTENSIONS = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    heading: { levels: [2, 3] },
    link: { openOnClick: false },
  }),
  Image,
];

const editorStyle = {
  '&& .RaRichTextInput-editorContent .ProseMirror': {
    '&, &:hover, &:focus': { bgcolor: 'background.paper' },
    minHeight: 220,
    p: 1.75,
    borderRadius: 1,
    borderColor: colors.inputBorder,
    outlineColor: colors.primary,
    fontSize: 16,
    '& > :first-of-type': { mt: 0 },
    '& h2': { mt: 2, mb: 1, fontSize: 19 },
    '& h3': { mt: 2, mb: 1, fontSize: 16 },
    '& a': { color: colors.primary },
    '& img': { display: 'block', maxWidth: '100%', my: 2, borderRadius: 1 },
    '& img.ProseMirror-selectednode': {
      outline: `3px solid ${colors.primaryBright}`,
    },
    '& blockquote': {
      mx: 0,
      px: 2,
      py: 1.5,
      borderLeft: `3px solid ${colors.primary}`,
      bgcolor: tones.primary.tint,
    },
  },
};

export default function RichTextEditor({ source, label }) {
  const labelText = useTranslate()(label);
  const editorOptions = useMemo(
    () => ({
      extensions: EXTENSIONS,
      editorProps: {
        attributes: {
          role: 'textbox',
          'aria-multiline': 'true',
          'aria-label': labelText,
        },
        transformPastedHTML: cleanPastedHtml,
      },
    }),
    [labelText],
  );
  return (
    <RichTextInput
      source={source}
      label={label}
      helperText="editor.hint"
      validate={required()}
      editorOptions={editorOptions}
      toolbar={<RichTextToolbar />}
      sx={editorStyle}
    />
  );
}
