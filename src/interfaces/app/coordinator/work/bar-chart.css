.caption {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: start;
  gap: 0 12px;
  min-height: 2.8em;
}

.key::before {
  display: inline-block;
  width: 0.7em;
  height: 0.7em;
  margin-inline-end: 5px;
  border-radius: 2px;
  content: '';
}

.key::before,
i {
  background: var(--tone);
}

/* What is yet to be done is drawn fainter than what was. */
.key.tone-blue::before,
i.tone-blue {
  background: color-mix(in srgb, var(--tone) 30%, var(--surface));
}

.plot {
  display: flex;
  gap: 8px;
  height: 128px;
  margin-block: 8px 1.5em;
  font-size: var(--text-xs);
}

.axis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  line-height: 0;
  text-align: end;
}

.bars {
  display: flex;
  flex: 1;
  min-width: 0;
  border-bottom: 1px solid var(--field-line);
  background: linear-gradient(var(--line) 1px, transparent 0) 0 0 / 100% 50%;
}

li {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  align-items: center;
  min-width: 0;
}

li.pointed {
  background: color-mix(in srgb, var(--text) 10%, transparent);
}

i {
  width: min(72%, 32px);
}

.tick {
  position: absolute;
  top: calc(100% + 4px);
  white-space: nowrap;
}

li:first-child:not(:only-child) .tick {
  left: 0;
}

li:last-child:not(:only-child) .tick {
  right: 0;
}
