:host {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  padding: 16px 12px 12px;
  overflow-y: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--target);
  margin: 0 6px 14px;
  color: var(--teal);
  font-weight: 700;
  line-height: 1.2;
}

ion-item {
  --min-height: var(--target);
  --padding-start: 12px;
  --inner-padding-end: 8px;
  flex: none;
  border-radius: var(--radius-sm);
}

:host ion-item > ion-label {
  font-weight: 400;
}

.current {
  --background: var(--teal-soft);
  --color: var(--teal);
}

:host .current > ion-label {
  font-weight: 700;
}

.account {
  --padding-start: 6px;
  margin-top: auto;
  font-size: 0.9375rem;
}
