html {
  height: 100%;
  background: #1f2937;
}

/* The transform makes the body the containing block of modals, which are
   fixed-position, so that they keep to the phone's width. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws neither scroll bars that take up width nor input outlines. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
