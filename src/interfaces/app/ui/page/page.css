:host {
  --column: 44rem;
  background: var(--ground);
}

:host([data-width='slim']) {
  --column: 30rem;
}

:host([data-width='wide']) {
  --column: 76rem;
}

:host([data-width='full']) {
  --column: 100%;
}

.column {
  width: 100%;
  max-width: var(--column);
  margin-inline: auto;
  padding-inline: max(var(--gutter), var(--ion-safe-area-left, 0px))
    max(var(--gutter), var(--ion-safe-area-right, 0px));
}

.slot:empty,
footer:has(> .slot:empty) {
  display: none;
}

/* Large text or an open keyboard must leave room for the content. */
header {
  flex: none;
  max-height: 50%;
  overflow: hidden auto;
  padding-top: var(--page-inset-top, var(--ion-safe-area-top, 0px));
}

/* An edge for the content to slide under. */
header.over {
  z-index: 1;
  box-shadow: 0 1px var(--line);
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding-block: 10px 6px;
}

.bar > .slot {
  max-width: 100%;
}

.lead {
  display: flex;
  flex: 1 1 min(8rem, 140px);
  align-items: center;
  gap: 2px;
  min-width: 0;
  min-height: var(--target);
}

/* The title never scrolls away, so large text may not let it take the screen. */
h1 {
  font-size: min(var(--text-xl), 34px);
}

.subheading {
  font-size: min(var(--text-sm), 20px);
}

.back {
  margin-inline-start: -12px;
  color: var(--text);
}

.toolbar {
  gap: 8px;
  padding-block: 2px 8px;
}

.offline {
  padding: 4px var(--gutter);
  background: var(--grey-soft);
  color: var(--grey);
  font-size: min(var(--text-xs), 20px);
  font-weight: 600;
  text-align: center;
}

.body {
  outline-offset: -3px;
  padding-block: 6px calc(24px + var(--page-inset-bottom, var(--ion-safe-area-bottom, 0px)));
}

footer {
  padding-block: 12px calc(12px + var(--page-inset-bottom, var(--ion-safe-area-bottom, 0px)));
  border-top: 1px solid var(--line);
  background: var(--surface);
}

footer > .slot {
  gap: 8px;
  max-width: min(var(--column), 44rem);
}

@media (max-width: 991.98px) {
  h1.inner {
    font-size: min(1.3125rem, 30px);
  }
}

@media (min-width: 992px) {
  :host([data-width='slim']) header {
    padding-top: 8vh;
  }

  footer:not(:has(> .slot > :not(.phone-only))) {
    display: none;
  }

  .bar {
    padding-block: 16px 10px;
  }
}
