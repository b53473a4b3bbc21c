.plate {
  background: var(--plate);
  color: var(--on-plate);
  font-family: var(--mantine-font-family-monospace);
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
