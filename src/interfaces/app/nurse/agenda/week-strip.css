:host {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  margin-inline: -4px;
}

button {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 6px 0;
  border: 0;
  border-radius: var(--radius-sm);
  background: none;
  line-height: 1.25;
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
  gap: 3px;
  height: 5px;
  margin-top: 2px;
}

.dots > span {
  width: 5px;
  border-radius: 50%;
  background: var(--tone);
}

[aria-current='date'] {
  background-color: var(--teal-soft);
  color: var(--teal);
}

[aria-pressed='true'] {
  background-color: var(--teal);
  color: var(--on-color);
}

[aria-pressed='true'] .dots > span {
  background: currentColor;
}
