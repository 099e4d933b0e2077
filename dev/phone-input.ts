const MAX_TAP_DISTANCE = 12;

/**
 * react-native-web submits a multiline field on Return only if it also blurs the field, in a timeout. A phone keeps the
 * focus, so this restores it unless the app has moved it to another element.
 */
export function restoreTextareaFocusAfterReturn(): void {
  let submittedField: HTMLTextAreaElement | null = null;

  document.addEventListener(
    'keydown',
    ({ key, target }) => {
      if (key !== 'Enter' || !(target instanceof HTMLTextAreaElement)) return;
      if (target.enterKeyHint === 'done' && target.value.trim() !== '') submittedField = target;
    },
    { capture: true },
  );

  document.addEventListener('focusout', ({ target, relatedTarget }) => {
    if (target === submittedField && relatedTarget === null) submittedField?.focus();
    submittedField = null;
  });
}

/** A browser sends a click after a mouse drag. On a phone, a swipe cancels the press under it. */
export function suppressClickAfterDrag(): void {
  let origin = { x: 0, y: 0 };

  document.addEventListener(
    'pointerdown',
    ({ x, y }) => {
      origin = { x, y };
    },
    { capture: true },
  );

  document.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.x - origin.x, event.y - origin.y);
      if (isPointerClick && distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}

/** A phone's press event has a `timestamp`. react-native-web passes on the browser's click, which spells it `timeStamp`. */
export function addTimestampToClicks(): void {
  document.addEventListener('click', (event) => Object.assign(event, { timestamp: event.timeStamp }), {
    capture: true,
  });
}
