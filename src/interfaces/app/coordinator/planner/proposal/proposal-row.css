:host {
  display: grid;
  grid-template-columns: var(--target) minmax(0, 1fr);
  align-items: center;
  gap: 6px 0;
  padding: 8px 14px 12px 2px;
}

:host > :not(.check) {
  grid-column: 2;
}

.check {
  justify-content: center;
}

/* Its column does not grow with the text. */
.check > input {
  max-width: 28px;
  max-height: 28px;
}

.customer {
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-height: var(--target);
  color: inherit;
  overflow-wrap: anywhere;
  text-decoration: none;
}

.customer:hover .strong {
  text-decoration: underline;
}

.when {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
}

@container (min-width: 52rem) {
  :host {
    grid-template-columns: var(--target) minmax(0, 4fr) minmax(0, 3fr) minmax(0, 4fr) minmax(0, 3fr);
    column-gap: 12px;
    padding-block: 8px;
  }

  :host > :not(.check) {
    grid-column: auto;
  }

  .when {
    flex-direction: column;
  }
}
