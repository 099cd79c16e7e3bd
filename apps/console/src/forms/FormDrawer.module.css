.sheet {
  display: flex;
  border-left: 1px solid var(--cs-line);
  border-radius: 24px 0 0 24px;
  box-shadow: var(--cs-bar-shadow);
}

.form {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 24px;
}

.fields {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  margin: 0 -24px;
  padding: 0 24px 4px;
  overflow-y: auto;
}

/* A check box can only be disabled, not read-only, and must still be easy to read. */
.form[data-read-only] {
  --mantine-color-disabled: var(--cs-tint);
  --mantine-color-disabled-color: var(--cs-ink);

  & label[data-disabled] {
    color: var(--cs-text);
  }
}

/* Where there is room, the list stays in view beside its drawer. */
@media (width >= 1380px) {
  .overlay {
    background: transparent;
  }

  body:has(.sheet) main {
    margin-right: 420px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: enter 200ms ease-out;
  }
}

@keyframes enter {
  from {
    translate: 100%;
  }
}
