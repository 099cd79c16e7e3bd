.tick:has(:disabled) {
  opacity: 0.3;
}
