:host {
  display: grid;
  grid-template-columns: var(--target) minmax(0, 1fr);
  align-items: center;
  gap: 6px 0;
  padding: 8px 14px 12px 2px;
}

:host > :not(ion-checkbox) {
  grid-column: 2;
}

/* Its column does not grow with the text. */
ion-checkbox {
  --size: 24px;
  padding: 12px;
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

  :host > :not(ion-checkbox) {
    grid-column: auto;
  }

  .when {
    flex-direction: column;
  }
}
