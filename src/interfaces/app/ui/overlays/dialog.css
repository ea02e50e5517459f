:host {
  display: flex;
  flex-direction: column;
  max-height: var(--dialog-height);
  padding-bottom: var(--ion-safe-area-bottom, 0px);
}

:host(.tall) {
  height: 46rem;
}

.top {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 8px 4px var(--gutter);
}

/* Neither a long heading nor a notice above the button may leave the body no room. */
.top,
.footer {
  flex: none;
  max-height: 40dvh;
  overflow: hidden auto;
}

/* It never scrolls away, so large text may not let it take the sheet. */
h2.title {
  font-size: min(var(--text-lg), 28px);
}

.toolbar {
  padding: 4px var(--gutter) 8px;
}

.body {
  outline-offset: -3px;
  flex: 1 1 auto;
  padding: 6px var(--gutter) 20px;
  overflow: hidden auto;
  overscroll-behavior: contain;
}

.footer {
  gap: 8px;
  padding: 12px var(--gutter);
  border-top: 1px solid var(--line);
  background: var(--surface);
}

.toolbar:empty,
.footer:empty {
  display: none;
}
