.tabs {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 2px;
  padding: 5px;
  border: 1px solid var(--cs-line);
  border-radius: 24px;
  background: var(--cs-card);
  box-shadow: var(--cs-card-shadow);

  & a {
    flex: auto;
    max-width: 220px;
    padding: 8px;
    border-radius: 18px;
    color: var(--cs-muted);
    font-size: 13px;
    font-weight: 600;
    line-height: 20px;
    text-align: center;
    text-decoration: none;

    &:hover {
      color: var(--cs-ink);
    }

    &[aria-current='page'] {
      background: var(--cs-tint);
      color: var(--cs-ink);
    }
  }
}
