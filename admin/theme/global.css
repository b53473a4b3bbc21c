@import "@fontsource/exo-2/400.css";
@import "@fontsource/exo-2/600.css";
@import "@fontsource/exo-2/700.css";
@import "@fontsource/jetbrains-mono/700.css";
@import "@mantine/core/styles.layer.css";
@import "@mantine/notifications/styles.layer.css";

body {
  background: var(--background);
  overflow-wrap: break-word;
  text-wrap-style: pretty;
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
.mantine-SegmentedControl-label[data-active],
.mantine-Stepper-stepCompletedIcon,
.mantine-Checkbox-icon,
.mantine-Radio-icon {
  color: var(--on-primary);
}

.mantine-SegmentedControl-root {
  background: var(--surface-raised);
}

.mantine-SegmentedControl-label {
  align-content: center;
  min-height: 34px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.mantine-Input-input {
  /* Mantine fades a disabled field until its value is unreadable. */
  opacity: 1;
  text-overflow: ellipsis;
}

.mantine-Input-input:not(:focus-within, [data-error], [data-disabled]),
.mantine-Checkbox-input:not(:checked, [data-indeterminate], :disabled),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--field-outline);
}

/* An unfocused search input would otherwise wrap to an empty line below the chosen values. */
.mantine-Pill-root + .mantine-MultiSelect-inputField:not(:focus) {
  min-width: 0;
  margin-left: calc(-1 * var(--pg-gap));
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: var(--field-outline);
}

.mantine-Menu-dropdown,
.mantine-Notification-root,
.mantine-Popover-dropdown {
  border-color: var(--field-outline);
  box-shadow: var(--mantine-shadow-md);
}

.mantine-Skeleton-root::before {
  background: var(--surface-raised);
}

.mantine-Skeleton-root::after {
  background: var(--outline);
}

/* Mantine centres the loader with a transition, which reduced motion turns off. */
.mantine-Button-loader {
  transform: translate(-50%, -50%);
}

/* Mantine's `respectReducedMotion` covers transitions, but not these endless animations. */
@media (prefers-reduced-motion: reduce) {
  .mantine-Loader-root::after,
  .mantine-Progress-section,
  .mantine-Skeleton-root::after {
    animation: none;
  }
}

/* A focused field must not scroll under a sticky header or footer. */
html,
[role="dialog"] {
  scroll-padding-block: 7rem;
}

@media (pointer: coarse), (max-width: 42em) {
  .mantine-Input-wrapper {
    --input-height-md: var(--touch-target);
    --input-padding-y-md: 10px;
  }

  .mantine-ActionIcon-root,
  .mantine-Button-root,
  .mantine-Menu-item,
  .mantine-NavLink-root,
  .mantine-Notification-root,
  .mantine-Pagination-control,
  .mantine-SegmentedControl-label,
  [data-combobox-option] {
    min-width: var(--touch-target);
    min-height: var(--touch-target);
  }
}

/* A toast has no controls, so a click reaches whatever is under it. */
.mantine-Notifications-root,
.mantine-Notification-root {
  pointer-events: none;
}

@media print {
  .screen-only,
  .mantine-AppShell-header,
  .mantine-AppShell-navbar {
    display: none !important;
  }

  table,
  th {
    min-width: 0 !important;
    white-space: normal !important;
  }

  main.mantine-AppShell-main {
    padding: 0;
  }

  :root {
    print-color-adjust: exact;
  }
}
