.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
}

.content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-height: 100dvh;
  padding: 24px 32px;
}

.bar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  padding: 24px 16px 16px;
  overflow: hidden auto;
  border-radius: 0 24px 24px 0;
  background: var(--cs-gradient);
  color: white;

  & :focus-visible {
    outline: 2px solid white;
    outline-offset: 2px;
  }
}

.skip {
  color: inherit;

  &:not(:focus) {
    position: absolute;
    clip-path: inset(50%);
  }
}

.brand,
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-left: 5px;
}

.brand b {
  font-size: 19px;
  line-height: 25px;
  font-weight: 700;
}

.logo {
  flex: none;
  height: 52px;
  margin: 16px 0 -8px;
  padding: 8px;
  border-radius: 12px;
  background: white;
  object-fit: contain;
}

.account {
  margin-top: 8px;
  padding-top: 16px;
  border-top: 1px solid rgb(255 255 255 / 25%);
}

.label {
  flex: 1;
  min-width: 0;

  & > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  & small {
    font-size: 12px;
  }
}

.pages {
  display: grid;
  gap: 2px;
  margin: 24px 0 auto;
  padding-bottom: 8px;
}

.entry {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 5px;
  border-radius: 24px;
  color: inherit;
  font-size: 15px;
  font-weight: 500;
  text-decoration: none;

  &[aria-current] {
    background: white;
    color: var(--cs-end);
    font-weight: 600;

    & .disc {
      background: var(--cs-gradient);
      color: white;
    }
  }
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
}

.entry:not([aria-current]):hover,
button.disc:hover {
  background: rgb(0 0 0 / 14%);
}

/* An administrator's pages all fit a laptop's screen. */
@media (height < 960px) {
  .entry {
    padding-block: 1px;
  }

  .entry .disc {
    width: 32px;
    height: 32px;
    margin-inline: 2px;
  }
}

@media (width < 1100px) {
  .shell {
    grid-template-columns: 70px minmax(0, 1fr);
  }

  .content {
    padding: 24px 16px;
  }

  .bar {
    padding-inline: 12px;
  }

  .entry[aria-current] {
    background: none;

    & .disc {
      background: white;
      color: inherit;
    }
  }

  .logo {
    display: none;
  }

  .label {
    position: absolute;
    width: 1px;
    clip-path: inset(50%);
  }

  .account {
    flex-direction: column;
    padding-left: 0;
  }
}

/* On a phone the bar lies across the top, and scrolls sideways. */
@media (width < 600px) {
  .shell {
    grid-template-columns: minmax(0, 1fr);
  }

  .content {
    padding: 16px 12px;
  }

  .bar {
    position: relative;
    flex-direction: row;
    align-items: center;
    height: auto;
    padding: 10px 12px;
    overflow: auto hidden;
    border-radius: 0 0 24px 24px;
  }

  .pages {
    grid-auto-flow: column;
    margin: 0 auto 0 8px;
    padding: 0;
  }

  .account {
    flex-direction: row;
    margin: 0 0 0 8px;
    padding: 0;
    border: none;
  }
}
