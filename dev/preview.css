/* A multiline field grows with its text on a phone. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* React Navigation hides a covered screen with `display: none`, which would reset its lists' scroll offsets. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
