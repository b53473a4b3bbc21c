/* Unlike break-word, this also lets a column be narrower than its longest word. */
.cell > div {
  min-width: 6rem;
  overflow-wrap: anywhere;
}

.table tr {
  background: var(--surface);
}

.table tbody tr:has(.selector :checked) {
  background: color-mix(in srgb, var(--primary) 7%, var(--surface));
}

.selector {
  width: var(--touch-target);
  padding: 0;
}

.selector + * {
  padding-left: 4px;
}

.checkboxTarget {
  display: grid;
  width: var(--touch-target);
  height: var(--touch-target);
  padding-left: 4px;
  place-items: center;
  cursor: pointer;
}

.actions {
  position: sticky;
  right: 0;
  background: inherit;
}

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
    grid-template-columns: auto minmax(0, 1fr) auto;
    align-items: center;
    row-gap: 6px;
    padding-block: var(--mantine-spacing-sm);
  }

  .selector {
    width: auto;
    min-width: 12px;
  }

  .cell {
    grid-column: 2;
    padding-block: 0;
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
    position: static;
    background: none;
    grid-area: 1 / 3;
    margin-left: calc(-1 * var(--mantine-spacing-lg));
  }
}

/* On the narrowest phones the first cell needs the whole width, so the actions go last. */
@media (max-width: 22em) {
  .actions {
    grid-area: auto / 1 / auto / -1;
    margin-block: calc(-1 * var(--mantine-spacing-xs));
  }
}
