.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: 700 1rem var(--font-text);
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  border-color: var(--outline);
  background: var(--surface-raised);
  color: var(--foreground);
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  scale: 0.97;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 120ms;
  }
}

.link {
  display: flex;
  align-items: center;
  align-self: center;
  gap: 4px;
  min-height: 48px;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

.link:hover,
.link:active {
  text-decoration: underline;
}

.link.back {
  align-self: flex-start;
  margin: -12px 0 -8px -4px;
}

.field {
  display: grid;
}

.field label {
  font-weight: 600;
}

.field :is(input, textarea) {
  width: 100%;
  min-height: 52px;
  margin-top: 8px;
  padding: 12px 16px;
  border: 1px solid var(--field-outline);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
}

.field textarea {
  resize: vertical;
}

.field :is(.reference-input, .plate-input) {
  font: 700 1.375rem var(--font-plate);
  letter-spacing: 2px;
  text-align: center;
  text-transform: uppercase;
}

.field .plate-input {
  background: var(--plate);
  color: var(--on-plate);
}

.field [aria-invalid="true"] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
  outline-color: var(--danger);
}

.field-error {
  display: flex;
  gap: 6px;
  margin-top: 8px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

input::file-selector-button {
  margin-right: 0.75rem;
  padding: 0;
  border: 0;
  color: var(--primary);
  background: none;
  font: inherit;
  font-weight: 600;
}
