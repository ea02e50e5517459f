:host {
  position: relative;
  flex: 1;
}

ion-tab-bar {
  --background: var(--surface);
  --border: 1px solid var(--line);
  height: 62px;
}

ion-tab-button {
  --color: var(--muted);
  --color-selected: var(--teal);
  --padding-start: 0;
  --padding-end: 0;
  --background-focused: var(--teal-soft);
  flex-basis: auto;
  max-width: 10rem;
  min-width: 0;
  letter-spacing: 0;
}

.pill {
  position: relative;
  display: grid;
  place-items: center;
  width: 56px;
  height: 30px;
  border-radius: 15px;
  font-size: 18px;
  transition: background-color 150ms;
}

/* Five labels share 320 px, so they grow only a little with the text size. */
.label {
  margin-top: 3px;
  font-size: min(0.75rem, 3.5vw, 15px);
  font-weight: 500;
  white-space: nowrap;
}

.tab-selected .pill {
  background: var(--teal-soft);
}

.tab-selected .label {
  font-weight: 700;
}

ion-badge.count {
  position: absolute;
  top: -4px;
  left: 32px;
  border: 2px solid var(--surface);
  font-size: 11px;
  white-space: nowrap;
}
