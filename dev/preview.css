/* A phone measures a field by its text. */
input,
textarea {
  field-sizing: content;
}

/* A drag on a phone selects only text that is `selectable`. */
#root {
  user-select: none;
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

/* On a phone, a shopping row or a cooking step takes horizontal swipes and still scrolls. */
[style*='touch-action: none']:has([role='checkbox'], [role='progressbar']) {
  touch-action: pan-y !important;
}
