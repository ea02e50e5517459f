:host ::ng-deep ion-content {
  container-type: size;
}

/* Both halves scroll by themselves, so neither pushes the other out of sight. */
.desk {
  display: grid;
  grid-template-columns: clamp(min(18rem, 40%), 27.5%, 26rem) minmax(0, 1fr);
  grid-template-rows: minmax(0, 1fr);
  gap: 20px;
  height: max(24rem, 100cqh - 24px);
  margin-top: -6px;
}

section {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.caption {
  flex: none;
  min-height: var(--target);
}

.desk app-outreach-counts {
  margin-bottom: 4px;
}

.desk app-attention-list {
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

/* The date, the search and four buttons share one line of a small laptop. */
@media (max-width: 1499px) {
  [actions] ion-button:not(.primary) ion-icon {
    display: none;
  }
}

.columns > ion-button {
  --padding-start: 8px;
  --padding-end: 8px;
}
