.search {
  flex: 1 1 280px;

  & input:not(:focus) {
    border-color: transparent;
    background: var(--cs-tint);
  }

  & input::placeholder {
    color: var(--cs-ink);
  }
}
