:host {
  display: grid;
  flex: 1 0 var(--day);
  grid-auto-rows: 1.5rem;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--cell-gap);
  min-width: 0;
  padding: var(--cell-padding);
  border-left: 1px solid var(--line);
}

:host(.roomy) {
  grid-auto-rows: 2.75rem;
}

:host(.paired) {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

:host(.absent) {
  background: var(--grey-soft);
}

:host(.landing) {
  outline: 2px dashed var(--teal);
  outline-offset: -3px;
  background: var(--teal-soft);
}

.absence {
  grid-column: 1 / -1;
  align-self: center;
  padding-inline: 4px;
  color: var(--grey);
  font-size: var(--text-xs);
}
