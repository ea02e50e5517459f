:host {
  --names: 7rem;
  --inset: 5px;
  --cell-gap: 3px;
  --cell-padding: 4px;
  --hour: 4rem;
  --day: 7.75rem;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
}

.scroller {
  flex: 1;
  overflow: auto;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
  overflow-anchor: none;
  overscroll-behavior: contain;
  /* What the keyboard reaches must not come to rest under the names or the top rows. */
  scroll-padding: 9rem 0 0 var(--names);
  scrollbar-width: thin;
}

.sheet {
  width: calc(var(--names) + 24 * var(--hour));
}

.week .sheet {
  width: max(100%, var(--names) + 7 * var(--day));
}

.top {
  position: sticky;
  top: 0;
  z-index: 2;
  background: var(--surface);
  box-shadow: 0 1px 0 var(--line);
}

.row {
  display: flex;
  height: var(--row);
  border-bottom: 1px solid var(--line);
}

.header {
  height: 2.25rem;
}

.unassigned,
.alone .row:not(.header) {
  height: auto;
  min-height: 3.375rem;
}

.dense {
  --inset: 1.5px;
  --cell-gap: 1px;
  --cell-padding: 0 2px;
}

.dense .header {
  height: 1.625rem;
}

.dense .unassigned {
  min-height: var(--row);
}

.dense .name {
  padding-left: 8px;
  font-size: var(--text-xs);
  line-height: 1;
}

.dense .name > span + span {
  font-size: 0.6875rem;
}

.dense.week .name {
  line-height: 1.25;
}

.alone .top {
  position: static;
}

.name {
  position: sticky;
  left: 0;
  z-index: 1;
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: start;
  justify-content: center;
  width: var(--names);
  padding: 0 4px 0 12px;
  overflow: hidden;
  border: 0;
  outline-offset: -3px;
  background-color: var(--surface);
  box-shadow: 1px 0 0 var(--line);
  color: var(--text);
  font-size: var(--text-sm);
  line-height: 1.25;
  text-align: start;
  text-decoration: none;
}

.absent,
.absent .name {
  background-color: var(--grey-soft);
}

.absence {
  color: var(--amber);
  font-size: 0.75rem;
  font-weight: 600;
}

.waiting::before {
  width: 70%;
  height: 1em;
  border-radius: 0.5em;
  background: var(--grey-soft);
  content: '';
}

.note {
  position: sticky;
  left: 0;
}

.note.stack {
  padding: 12px;
}
