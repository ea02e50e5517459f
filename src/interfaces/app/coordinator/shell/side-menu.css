:host {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 2px;
  width: min(14.5rem, 30vw);
  padding: 16px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--line);
  background: var(--surface);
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

a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  padding: 4px 12px;
  border-radius: var(--radius-sm);
  color: var(--text);
  text-decoration: none;
}

a[aria-current] {
  background-color: var(--teal-soft);
  color: var(--teal);
  font-weight: 700;
}

.count {
  min-width: 1.5em;
  padding: 1px 6px;
  border-radius: 1em;
  background: var(--red);
  color: var(--on-color);
  font-size: var(--text-xs);
  font-weight: 700;
  text-align: center;
}

.account {
  gap: 10px;
  margin-top: auto;
  padding: 8px 6px;
  font-size: 0.9375rem;
  font-weight: 500;
  line-height: 1.25;
}

.account .small {
  display: block;
  font-weight: 400;
}
