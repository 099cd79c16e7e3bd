.card {
  min-width: 0;
  overflow: clip;
  border: 1px solid var(--cs-line);
  border-radius: var(--mantine-radius-lg);
  background: var(--cs-card);
  box-shadow: var(--cs-card-shadow);
}
