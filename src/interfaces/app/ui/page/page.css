:host {
  --column: 44rem;
  background: var(--ground);
  /* See the shield over a moving page, in the theme's layout. */
  pointer-events: auto;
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
ion-footer:has(> .slot:empty) {
  display: none;
}

/* Large text or an open keyboard must leave room for the content. */
ion-header {
  flex: none;
  max-height: 50%;
  overflow: hidden auto;
}

ion-toolbar {
  --background: transparent;
  --min-height: 0;
  --padding-top: 0;
  --padding-bottom: 0;
  --padding-start: 0;
  --padding-end: 0;
  padding: var(--page-inset-top, var(--ion-safe-area-top, 0px)) 0 0;
}

/* On iOS too it stands at the start, where a long Vietnamese title has room. */
ion-title {
  position: static;
  width: auto;
  min-width: 0;
  height: auto;
  padding: 0;
  font-size: inherit;
  font-weight: 400;
  letter-spacing: 0;
  text-align: start;
}

/* A long name may not take the screen. */
h1,
.subheading {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow-wrap: anywhere;
  white-space: normal;
}

/* An edge for the content to slide under. */
ion-header.over {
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

ion-back-button {
  --color: var(--text);
  --min-width: var(--target);
  --min-height: var(--target);
  --icon-font-size: 26px;
  --icon-margin-start: 0;
  --icon-margin-end: 0;
  --padding-start: 0;
  --padding-end: 0;
  flex: none;
  width: var(--target);
  height: var(--target);
  margin-inline-start: -12px;
}

/* Its text is its name for screen readers. */
ion-back-button::part(text) {
  display: none;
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

ion-footer {
  padding-block: 12px calc(12px + var(--page-inset-bottom, var(--ion-safe-area-bottom, 0px)));
  border-top: 1px solid var(--line);
  background: var(--surface);
}

ion-footer > .slot {
  gap: 8px;
  max-width: min(var(--column), 44rem);
}

@media (max-width: 991.98px) {
  :host(.inner) h1 {
    font-size: min(1.3125rem, 30px);
  }

  /* Smaller before it is cut: a Vietnamese name ends with the one that she is called by. */
  :host(.inner) h1.long {
    -webkit-line-clamp: 3;
    font-size: min(0.9375rem, 22px);
  }
}

@media (min-width: 992px) {
  :host([data-width='slim']) ion-header {
    padding-top: 8vh;
  }

  ion-footer:not(:has(> .slot > :not(.phone-only))) {
    display: none;
  }

  .bar {
    padding-block: 16px 10px;
  }
}
