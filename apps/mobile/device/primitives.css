/* Laid out as on a phone. `:where` lets any other class override these. */
:where(.box, .words) {
  position: relative;
  flex-shrink: 0;
  min-width: 0;
}

:where(.box) {
  z-index: 0;
  display: flex;
  flex-direction: column;
  align-content: flex-start;
  min-height: 0;
}

:where(.words) {
  display: inline;
  max-width: 100%;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
