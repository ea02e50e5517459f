:host {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  margin-inline: -4px;
}

ion-button {
  --color: var(--text);
  --padding-start: 0;
  --padding-end: 0;
  --padding-top: 5px;
  --padding-bottom: 3px;
  min-width: 0;
  font-weight: 400;
}

.cell {
  display: flex;
  flex-direction: column;
  align-items: center;
  line-height: 1.2;
}

/* Seven columns cannot wrap, so their text stops growing before it would collide. */
.weekday {
  font-size: min(var(--text-xs), 4.6vw);
}

.date {
  font-size: min(1.125rem, 8vw);
  font-weight: 700;
}

.dots {
  display: flex;
  flex-wrap: wrap;
  place-content: start center;
  gap: 2px;
  width: 33px;
  height: 12px;
  margin-top: 1px;
  font-size: 11px;
  font-weight: 700;
  line-height: 1;
}

.dots > span {
  width: 5px;
  height: 5px;
  border-radius: 50%;
  background: var(--tone);
}

ion-button.today {
  --background: var(--teal-soft);
  --color: var(--teal);
}

ion-button.chosen {
  --background: var(--teal);
  --color: var(--on-color);
}

.chosen .dots > span {
  background: currentColor;
}
