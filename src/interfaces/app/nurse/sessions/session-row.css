ion-card {
  display: flex;
  gap: 10px;
}

ion-card::part(native) {
  padding: 10px 12px;
}

.time {
  display: flex;
  flex: none;
  flex-direction: column;
  justify-content: center;
  padding-inline-end: 10px;
  border-inline-end: 3px solid var(--tone);
  text-align: end;
}

.struck {
  text-decoration: line-through;
}

.body {
  display: flex;
  flex-direction: column;
}

.spread {
  column-gap: 4px;
}

.name {
  font-weight: 600;
}
