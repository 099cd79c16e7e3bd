.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  height: 34px;
  padding-inline: 14px 10px;
  border: 1px solid var(--cs-ink);
  border-radius: 17px;
  background: var(--cs-card);
  color: var(--cs-ink);
  font-size: 13px;
  font-weight: 600;

  & input {
    padding: 0;
    border: none;
    outline: none;
    background: none;
    color: var(--cs-text);
    font-weight: 400;
  }

  &:focus-within {
    outline: 1px solid currentColor;
  }

  &:has(:out-of-range) {
    border-color: currentColor;
    color: var(--cs-red-text);
  }
}
