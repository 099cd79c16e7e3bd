.scroller {
  position: relative;
  container-type: inline-size;
  overflow-x: auto;
  outline-offset: -2px;
}

.table {
  width: 100%;
  border-collapse: collapse;

  & th,
  & td {
    padding: 6px 10px;
    text-align: start;

    &:first-child {
      padding-inline-start: 20px;
    }

    &:last-child {
      padding-inline-end: 20px;
    }

    &[data-align='right'] {
      font-variant-numeric: tabular-nums;
      text-align: end;
      white-space: nowrap;
    }

    &[data-nowrap] {
      white-space: nowrap;
    }
  }

  & th {
    height: 38px;
    background: var(--cs-field);
    color: var(--cs-muted);
    font-size: 12px;
    font-weight: 600;
    white-space: nowrap;
  }

  & td {
    height: 52px;
    max-width: 420px;
    border-top: 1px solid var(--cs-line);
    overflow-wrap: break-word;
  }

  & tr[data-opens] {
    cursor: pointer;

    &:hover {
      background: color-mix(in srgb, var(--cs-tint) 50%, var(--cs-card));
    }
  }

  & tbody tr[data-selected] {
    background: var(--cs-tint);
    box-shadow: inset 3px 0 var(--cs-ink);
  }
}

@container (width < 860px) {
  .table [data-minor] {
    display: none;
  }
}

.sorter {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: 24px;
  font: inherit;

  &:hover {
    color: var(--cs-ink);
  }
}

.opener {
  width: 1px;
  padding-inline: 0 12px !important;
}
