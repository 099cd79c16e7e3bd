.strong,
.soft,
.rest,
.negative {
  display: block;
  flex: none;
  print-color-adjust: exact;
  forced-color-adjust: none;
}

.strong {
  background: var(--cs-ink);
}

.soft {
  background: var(--cs-soft);

  /* On a dark card the soft shade would be hard to tell from the empty track. */
  [data-mantine-color-scheme='dark'] & {
    background: var(--cs-start);
  }
}

.rest {
  background: var(--cs-line);
}

.negative {
  background: var(--cs-red-text);
}

.swatch {
  width: 10px;
  height: 10px;
  border-radius: 3px;
}

.bars,
.columns {
  margin: 0;
  padding: 0;
  list-style: none;

  & a {
    border-radius: 12px;
    color: inherit;
    text-decoration: none;

    &:hover {
      background: color-mix(in srgb, var(--cs-tint) 60%, var(--cs-card));
    }
  }
}

.bars {
  container-type: inline-size;
  display: grid;
  grid-template-columns: fit-content(36%) minmax(40px, 1fr) auto;
  column-gap: 20px;
  margin: -6px -8px;

  & li,
  & a {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: subgrid;
    align-items: center;
  }

  & a {
    min-height: 46px;
    padding: 4px 8px;
  }

  /* The bars give way to a name's longest word. It breaks only where it would leave them no room. */
  & a > :first-child {
    max-width: calc(100cqi - 220px);
    overflow-wrap: break-word;
  }
}

/* On a phone each bar goes below its name and its figure. */
@container (width < 400px) {
  .bars a {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 4px 12px;

    & > :first-child {
      max-width: 100%;
    }

    & > .track {
      order: 1;
      width: 100%;
    }
  }
}

.track {
  display: flex;
  overflow: hidden;
  height: 14px;
  border-radius: 7px;

  & > span {
    flex: 0 1 auto;
    min-width: 4px;
    border-inline-end: 2px solid var(--cs-card);
  }

  &:not(.rest) > span:last-child {
    border: none;
    border-radius: 0 7px 7px 0;
  }
}

.scroller {
  overflow-x: auto;
}

.columns {
  display: grid;
  grid-auto-columns: minmax(min-content, 1fr);
  grid-auto-flow: column;

  & li {
    min-width: 64px;
    /* Five rules, the lowest of which the columns stand on. */
    background: repeating-linear-gradient(var(--cs-line) 0 1px, transparent 1px 52px) 0 24px / 100% 209px no-repeat;
  }

  & a {
    display: block;
    height: 100%;
    padding-inline: 3px;
    outline-offset: -2px;
    text-align: center;
  }
}

.plot {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: flex-end;
  height: 232px;
  padding-top: 24px;
  font-size: 13px;
  line-height: 24px;
  white-space: nowrap;
}

.stack {
  display: flex;
  flex: none;
  flex-direction: column-reverse;
  gap: 2px;
  overflow: hidden;
  width: 40px;
  border-radius: 8px 8px 0 0;
}
