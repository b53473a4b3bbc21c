.cell[data-align="right"] {
  text-align: right;
}

/* At a phone's width, a row becomes a card: its first cell and actions, then one line a column. */
@media (max-width: 42em) {
  .table thead {
    display: none;
  }

  .table tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    row-gap: 6px;
    padding-block: var(--mantine-spacing-sm);
  }

  .cell {
    padding-block: 0;
  }

  .cell:first-child {
    padding-right: 0;
  }

  .cell + .cell {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: 7rem minmax(0, 1fr);
    align-items: baseline;
    text-align: left;
  }

  .cell + .cell::before {
    content: attr(data-header);
    color: var(--muted);
  }

  .actions {
    grid-area: 1 / 2;
  }
}
