.card {
  min-width: 0;
  overflow: clip;
  border: 1px solid var(--cs-line);
  border-radius: var(--mantine-radius-lg);
  background: var(--cs-card);
  box-shadow: var(--cs-card-shadow);
}

.figure {
  container-type: inline-size;
  flex: 1;
}

/* Four of these share a row on a laptop, where the figure needs the icon's room. */
@container (width < 224px) {
  .figureIcon {
    display: none;
  }
}
