dialog {
  width: 100%;
  max-width: none;
  max-height: calc(100% - 24px - var(--ion-safe-area-top, 0px));
  margin: auto auto 0;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 24px 24px 0 0;
  background: var(--ground);
  /* The ring sets it off from the backdrop in dark mode. */
  box-shadow:
    0 0 0 1px var(--line),
    var(--shadow);
  color: var(--text);
  animation: rise 200ms ease-out;
}

dialog[open] {
  display: flex;
}

dialog::backdrop {
  background: rgb(10 18 17 / 55%);
}

.tall {
  height: 46rem;
}

.frame {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  padding-bottom: var(--ion-safe-area-bottom, 0px);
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
  overflow-y: auto;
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
  overflow-y: auto;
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

@media (min-width: 640px) {
  dialog {
    width: min(32rem, 100% - 48px);
    max-height: calc(100% - 48px);
    margin: auto;
    border-radius: 24px;
  }

  .wide {
    width: min(52rem, 100% - 48px);
  }
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 32px;
  }
}
