.zone {
  position: relative;
  padding: 16px 20px;
  border: 2px dashed var(--cs-soft);
  border-radius: var(--mantine-radius-lg);
  background: var(--cs-card);

  &:hover,
  &[data-dragging],
  &:has(:focus-visible) {
    border-color: var(--cs-ink);
    background: color-mix(in srgb, var(--cs-tint) 40%, var(--cs-card));
  }

  &[data-dragging],
  &:has(:focus-visible) {
    border-style: solid;
  }

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}
