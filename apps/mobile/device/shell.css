html {
  --font: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, sans-serif;
  font-family: var(--font);
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  /* A pull refreshes the app's data, and must not reload the page. */
  overscroll-behavior-y: none;
}

* {
  scrollbar-width: thin;
}

/* Two rings, so that one of them stands out on the gradient as well as on the page. */
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}

button:focus-visible {
  outline-offset: 1px;
  box-shadow: 0 0 0 5px var(--page);
}

/* A field's frame shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* Grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A text takes its room as on a phone. `:where` lets any class override this. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

@keyframes pulsing {
  to {
    opacity: 0.45;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .pulsing {
    animation: pulsing 800ms alternate infinite;
  }
}

/* Paper's ripple then shows at once. It sets its transitions on each element. */
@media (prefers-reduced-motion: reduce) {
  [role],
  [data-paper-ripple] > * {
    transition: none !important;
  }
}
