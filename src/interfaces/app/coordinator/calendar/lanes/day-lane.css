:host {
  --words-from: var(--names);
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  width: calc(24 * var(--hour));
  background:
    linear-gradient(var(--teal) 0 0) calc(var(--now, -1) * var(--hour) - 1px) 0 / 2px 100% no-repeat,
    linear-gradient(90deg, color-mix(in srgb, var(--line) 60%, transparent) 1px, transparent 0) 0
      0 / var(--hour) 100%;
  isolation: isolate;
}

:host(.grows) {
  min-height: calc(var(--stack) * 1.625rem + 2 * var(--inset));
}

app-more-sessions {
  position: sticky;
  right: 8px;
  margin-left: auto;
}

.placed {
  --pitch: calc((100% - 2 * var(--inset) + 2px) / var(--tracks, 1));
  position: absolute;
  top: calc(var(--inset) + var(--track, 0) * var(--pitch));
  left: calc(var(--from) * var(--hour));
  width: max(24px, var(--hours) * var(--hour) - 1px);
  height: calc(var(--pitch) - 2px);
}

.open-start {
  border-start-start-radius: 0;
  border-end-start-radius: 0;
}

.open-end {
  border-start-end-radius: 0;
  border-end-end-radius: 0;
}

.landing {
  padding: 2px 4px;
  border: 2px dashed var(--tone);
  border-radius: 8px;
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 700;
  pointer-events: none;
}
