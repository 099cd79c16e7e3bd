.bar {
  position: sticky;
  bottom: 0;
  margin: auto -16px -24px;
  padding: 16px 24px;
  border: 1px solid var(--cs-line);
  border-bottom: none;
  border-radius: 24px 24px 0 0;
  background: var(--cs-card);
  box-shadow: var(--cs-bar-shadow);
}

/* Keeps whatever has the keyboard's focus clear of the bar. */
html:has(.bar) {
  scroll-padding-bottom: 96px;
}

.tick:has(:disabled) {
  opacity: 0.3;
}
