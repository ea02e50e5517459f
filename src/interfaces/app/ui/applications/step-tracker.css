ol {
  padding: 4px 0;
  list-style: none;
}

li {
  --mark: min(1.5rem, 32px);
  position: relative;
  display: flex;
  gap: 14px;
  color: var(--muted);
}

li:not(:last-child) {
  padding-bottom: 20px;
}

/* The line down to the next step. */
li:not(:last-child)::before {
  position: absolute;
  top: calc(var(--mark) + 4px);
  bottom: 4px;
  left: calc(var(--mark) / 2 - 1px);
  width: 2px;
  border-radius: 1px;
  background: var(--line);
  content: '';
}

li.done::before {
  background: var(--teal);
}

.stack {
  gap: 6px;
}

/* Level with its mark, which stops growing before the text does. */
.name {
  margin-top: calc((var(--mark) - 1lh) / 2);
}

.mark {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--mark);
  height: var(--mark);
  border: 2px solid var(--field-line);
  border-radius: 50%;
  color: var(--on-color);
  font-size: calc(var(--mark) * 0.53);
}

:is(.done, [aria-current]) {
  color: var(--text);
}

:is(.done, [aria-current]) .name {
  font-weight: 700;
}

:is(.done, [aria-current]) .mark {
  border-color: var(--teal);
  background: var(--teal);
}

[aria-current] .mark {
  box-shadow: inset 0 0 0 3px var(--surface);
}
