.review {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.sides {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.viewer,
.panel {
  display: flex;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  border: 1px solid var(--cs-line);
  border-radius: var(--mantine-radius-lg);
  background: var(--cs-card);
  box-shadow: var(--cs-card-shadow);
}

.viewer {
  height: 60dvh;
}

/* With room for both, the page fills the window and each side scrolls by itself. */
@media (width >= 900px) and (height >= 560px) {
  .review {
    height: calc(100dvh - 36px);
    margin-bottom: -12px;
  }

  .sides {
    flex: 1;
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) clamp(400px, 40%, 500px);
    min-height: 0;
  }

  .viewer {
    height: auto;
  }
}

/* An open drawer takes the panel's place, so the document keeps its room. */
@media (width >= 1380px) {
  body:has([role='dialog'] form) .sides {
    grid-template-columns: minmax(0, 1fr);

    & .panel {
      display: none;
    }
  }
}

.fields {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  overflow-y: auto;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 16px;
  border-top: 1px solid var(--cs-line);
}

.order {
  padding: 10px 12px;
  border: 1px solid var(--cs-line);
  border-radius: var(--mantine-radius-md);
}

button.order:is(:hover, :focus-visible) {
  border-color: var(--cs-ink);
  background: color-mix(in srgb, var(--cs-tint) 40%, var(--cs-card));
}

.scroller {
  flex: 1;
  overflow: auto;
  border-top: 1px solid var(--cs-line);
  outline-offset: -2px;
  background: var(--cs-field);
}

.pages {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 12px;
}

.placeholder {
  aspect-ratio: 595 / 842;
}

.page {
  position: relative;
  width: 100%;
  border-radius: 4px;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);

  & canvas {
    position: absolute;
    width: 100%;
    height: 100%;
    border-radius: inherit;
  }
}

/* pdf.js places the words in here, and gives the layer a size of its own. */
.text {
  position: absolute;
  width: 100% !important;
  height: 100% !important;
  overflow: clip;
  line-height: 1;

  &:not([data-main-rotation='0']) {
    pointer-events: none;
  }

  & :is(span, br) {
    position: absolute;
    color: transparent;
    white-space: pre;
    transform-origin: 0 0;
  }

  & ::selection {
    background: color-mix(in srgb, var(--cs-ink) 30%, transparent);
  }
}

/* pdf.js measures words on this. */
:global(.hiddenCanvasElement) {
  display: none;
}
