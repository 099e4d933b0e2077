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
