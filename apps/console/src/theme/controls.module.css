.button {
  font-weight: 600;

  &[data-size='sm'] {
    --button-height-sm: 40px;
  }

  &[data-size='xs'] {
    --button-height-xs: 32px;
    font-size: 13px;
  }

  &[data-variant='filled']:not(:disabled) {
    box-shadow: var(--cs-bar-shadow);
  }
}

/* On a phone a long label takes a second line, where Mantine would cut it off. */
@media (width < 600px) {
  :not(td *).button {
    align-content: center;
    height: auto;
    min-height: var(--button-height, var(--button-height-sm));
    max-width: 100%;
  }

  :not(td *).buttonLabel {
    padding-block: 4px;
    line-height: 1.2;
    white-space: normal;
    overflow-wrap: anywhere;
  }
}

/* Mantine centres it by its transition, which is skipped when the person asks for less motion. */
.buttonLoader {
  transform: translate(-50%, -50%);
}

.buttonSection {
  &[data-position='left'] {
    margin-inline-end: 6px;
  }

  &[data-position='right'] {
    margin-inline-start: 4px;
  }
}

.inputWrapper {
  --input-height-sm: 40px;
  --input-padding: 16px;
  --input-bg: var(--cs-field);
  --input-bd: var(--cs-line);
  --input-bd-focus: var(--cs-ink);
  --input-section-color: var(--cs-muted);

  &[data-error] {
    --input-bd: var(--cs-red-text);
    --input-bd-focus: var(--cs-red-text);
    --input-color: var(--cs-text);
  }
}

.input {
  &:is(textarea) {
    padding-block: 10px;
  }

  /* A list that cannot open has no arrow. */
  &[data-read-only][aria-haspopup] + [data-position='right'] {
    display: none;
  }

  &:focus,
  &:focus-within,
  &[data-error] {
    box-shadow: inset 0 0 0 1px var(--input-bd-focus);
    background: var(--cs-card);
  }
}

.label {
  margin: 0 4px 4px;
  font-size: 13px;
  font-weight: 600;
}

.note {
  margin: 6px 4px 0;
  font-size: 12px;
  line-height: 16px;
}

.checkboxNote {
  margin-inline: 0;
}

.checkbox:not(:checked, [data-indeterminate]) {
  border: 2px solid var(--cs-outline);
  background: transparent;
}

.dialogTitle {
  font-size: 19px;
  line-height: 25px;
  font-weight: 700;
  overflow-wrap: anywhere;
}

.dropdown {
  border-color: var(--cs-line);
  border-radius: 12px;
  background: var(--cs-card);
  box-shadow: var(--cs-bar-shadow);
}
