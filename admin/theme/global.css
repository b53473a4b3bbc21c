@import "@fontsource/exo-2/400.css";
@import "@fontsource/exo-2/600.css";
@import "@fontsource/exo-2/700.css";
@import "@fontsource/jetbrains-mono/700.css";
@import "@mantine/core/styles.layer.css";
@import "@mantine/notifications/styles.layer.css";

body {
  background: var(--background);
}

.mantine-Paper-root,
.mantine-Table-tr,
.mantine-AppShell-navbar,
.mantine-AppShell-header {
  border-color: var(--outline);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-h2-font-size);
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.mantine-Table-th,
.section-label {
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0.075em;
  text-transform: uppercase;
  white-space: nowrap;
}

.mantine-Pagination-control[data-active],
.mantine-Stepper-stepCompletedIcon,
.mantine-Radio-icon {
  color: var(--on-primary);
}
