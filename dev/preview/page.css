html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

#root:has(> .phone-frame) {
  align-items: center;
  justify-content: center;
  background: #1f2937;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 32px);
  border: 0;
  border-radius: 24px;
}

/* A phone draws neither scroll bars that take up width nor input outlines. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
