.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.step {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--cs-muted);

  & + &::before {
    width: clamp(8px, 2.5vw, 44px);
    margin-inline-end: 4px;
    border-top: 2px solid var(--cs-line);
    content: '';
  }

  &[data-reached] {
    color: var(--cs-text);
    font-weight: 600;

    &::before {
      border-color: var(--cs-ink);
    }

    & .number {
      background: var(--cs-gradient);
      color: white;
    }
  }

  &[aria-current] {
    color: var(--cs-ink);

    & .number {
      box-shadow: 0 0 0 4px color-mix(in srgb, var(--cs-ink) 25%, transparent);
    }
  }
}

.number {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--cs-grey-fill);
  color: var(--cs-grey-text);
  font-size: 13px;
  font-weight: 700;
}

.kind {
  padding: 14px 16px;
  border: 1px solid var(--cs-line);
  background: var(--cs-card);
  box-shadow: var(--cs-card-shadow);

  &:hover {
    border-color: var(--cs-soft);
  }

  &[data-checked] {
    border-color: var(--cs-ink);
    box-shadow: inset 0 0 0 1px var(--cs-ink);
  }
}

.drop {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 320px;
  border: 2px dashed var(--cs-soft);
  border-radius: var(--mantine-radius-lg);
  background: var(--cs-card);

  &:hover,
  &[data-dragging],
  &:has(:focus-visible) {
    border-color: var(--cs-ink);
    background: color-mix(in srgb, var(--cs-tint) 40%, var(--cs-card));
  }

  &:has(:focus-visible) {
    border-style: solid;
  }

  /* The browser's own file input covers the area, and takes both clicks and drops. */
  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.fault {
  display: inline-block;
  padding: 2px 8px;
  border: 1px solid var(--cs-red-text);
  border-radius: 8px;
  background: var(--cs-red-fill);
  color: var(--cs-red-text);
  font-weight: 600;
}
