@media (max-width: 42em) {
  .row > * {
    flex: auto;
    padding-inline: var(--mantine-spacing-md);
  }
}
