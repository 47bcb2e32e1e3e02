import { FormHelperText, IconButton, Stack } from '@mui/material';
import { useEditorState } from '@tiptap/react';
import { useTiptapEditor } from 'ra-input-rich-text';
import { useTranslate } from 'react-admin';
import { Bold, Image, Italic, Link, List, MessageSquare } from 'react-feather';
import { FileButton, IMAGE_TYPES } from '../components/FileButton.jsx';
import { useUpload } from '../hooks/useUpload.js';
import { tones } from '../tokens.js';

const defineHeading = (name, level) => ({
  name,
  symbol: `H${level - 1}`,
  state: ['heading', { level }],
  apply: chain => chain.toggleHeading({ level }),
});

const FORMATS = [
  defineHeading('heading', 2),
  defineHeading('subheading', 3),
  {
    name: 'bold',
    symbol: <Bold size={18} />,
    state: ['bold'],
    apply: chain => chain.toggleBold(),
  },
  {
    name: 'italic',
    symbol: <Italic size={18} />,
    state: ['italic'],
    apply: chain => chain.toggleItalic(),
  },
  {
    name: 'bulletList',
    symbol: <List size={18} />,
    state: ['bulletList'],
    apply: chain => chain.toggleBulletList(),
  },
  {
    name: 'orderedList',
    symbol: '1.',
    state: ['orderedList'],
    apply: chain => chain.toggleOrderedList(),
  },
  {
    name: 'quote',
    symbol: <MessageSquare size={18} />,
    state: ['blockquote'],
    apply: chain => chain.toggleBlockquote(),
  },
];

const ToolButton = ({ name, isActive, ...buttonProps }) => {
  const label = useTranslate()(`editor.${name}`);
  return (
    <IconButton
      aria-label={label}
      aria-pressed={isActive}
      title={label}
      sx={{
        borderRadius: '10px',
        fontFamily: 'inherit',
        fontSize: 14,
        fontWeight: 700,
        color: isActive ? 'primary.main' : 'text.secondary',
        bgcolor: isActive ? tones.primary.tint : undefined,
      }}
      {...buttonProps}
    />
  );
};

export const RichTextToolbar = () => {
  const translate = useTranslate();
  const editor = useTiptapEditor();
  const activeStates = useEditorState({
    editor,
    selector: () => FORMATS.map(({ state }) => editor?.isActive(...state)),
  });
  const upload = useUpload('images', ({ imageUrl }) =>
    editor.chain().focus().setImage({ src: imageUrl, alt: '' }).run(),
  );

  function editLink() {
    const address = window
      .prompt(
        translate('editor.linkPrompt'),
        editor.getAttributes('link').href ?? '',
      )
      ?.trim();
    const chain = editor.chain().focus().extendMarkRange('link');
    if (address) {
      chain
        .setLink({
          href: /^(https?|mailto|tel):/i.test(address)
            ? address
            : `https://${address}`,
        })
        .run();
    } else if (address === '') {
      chain.unsetLink().run();
    }
  }

  return (
    <div>
      <Stack direction="row" sx={{ flexWrap: 'wrap', mb: 0.5 }}>
        {FORMATS.map(({ name, symbol, apply }, index) => (
          <ToolButton
            key={name}
            name={name}
            isActive={activeStates?.[index]}
            onClick={() => apply(editor.chain().focus()).run()}
          >
            {symbol}
          </ToolButton>
        ))}
        <ToolButton name="link" onClick={editLink}>
          <Link size={18} />
        </ToolButton>
        <FileButton
          Component={ToolButton}
          name="image"
          accept={IMAGE_TYPES}
          loading={upload.isPending}
          onSelect={upload.mutate}
        >
          <Image size={18} />
        </FileButton>
      </Stack>
      {upload.errorMessage && (
        <FormHelperText error role="alert">
          {translate(upload.errorMessage)}
        </FormHelperText>
      )}
    </div>
  );
};
