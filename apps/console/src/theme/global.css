body {
  background: var(--cs-page);
}

b,
strong {
  font-weight: 600;
}

:focus-visible {
  outline-color: var(--cs-ink);
}
