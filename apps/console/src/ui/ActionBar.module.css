.bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin: auto 0 -24px;
  padding: 16px 20px;
  border: 1px solid var(--cs-line);
  border-bottom: 0;
  border-radius: 24px 24px 0 0;
  background: var(--cs-card);
  box-shadow: var(--cs-bar-shadow);
}

/* Keeps whatever has the keyboard's focus clear of the bar. */
:root:has(.bar:not(:focus-within)) {
  scroll-padding-bottom: 96px;
}
