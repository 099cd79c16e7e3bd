.search {
  flex: 1 1 200px;

  & input:not(:focus) {
    border-color: transparent;
    background: var(--cs-tint);
  }

  & input::placeholder {
    color: var(--cs-ink);
  }
}
