a {
  display: flex;
  align-items: stretch;
  gap: 10px;
  padding: 12px;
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
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  min-width: 0;
}

.words {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  min-width: 0;
}

.name {
  font-weight: 600;
}
