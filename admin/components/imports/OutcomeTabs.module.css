.list {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: var(--mantine-spacing-xs);
}

.tab {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  border: 1px solid var(--outline);
  border-radius: var(--mantine-radius-md);
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.tab:hover:enabled {
  background: var(--surface-raised);
}

.tab[data-active]:enabled {
  border-color: var(--primary);
  background: var(--mantine-color-primary-light);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.tab:disabled {
  color: var(--muted);
  cursor: default;
}

@media (max-width: 42em) {
  .list {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .tab {
    padding-inline: var(--mantine-spacing-xs);
  }
}
