import { Button } from '@mui/material';
import { useRef } from 'react';

export const IMAGE_TYPES = 'image/jpeg,image/png';

/** A button that opens the file picker. `Component` can be another kind of button. */
export const FileButton = ({
  accept,
  onSelect,
  Component = Button,
  ...buttonProps
}) => {
  const inputRef = useRef();

  function handleChange({ target }) {
    const [file] = target.files;
    // Clearing the input lets the same file be chosen again.
    target.value = '';
    if (file) {
      onSelect(file);
    }
  }

  return (
    <>
      <Component {...buttonProps} onClick={() => inputRef.current.click()} />
      <input
        ref={inputRef}
        type="file"
        accept={accept}
        hidden
        onChange={handleChange}
      />
    </>
  );
};
