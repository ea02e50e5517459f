/* A shield over an overlay that has only just opened, or is going: see `ignoreHastyTaps`. */
:is(ion-modal, ion-alert, ion-action-sheet, ion-popover):is(
    [data-settling],
    [data-leaving]
  )::after {
  position: absolute;
  inset: 0;
  z-index: 1000;
  content: '';
  pointer-events: auto;
}

ion-modal.dialog {
  --height: auto;
  --width: 100%;
  --border-radius: 24px 24px 0 0;
  --backdrop-opacity: var(--ion-backdrop-opacity);
  --dialog-height: calc(100dvh - 24px - var(--status-bar));
}

:root {
  /* A modal sets Ionic's own variable to nothing. */
  --status-bar: var(--ion-safe-area-top, 0px);
}

/* The ring sets it off from the backdrop in dark mode. */
ion-modal.dialog::part(content) {
  border-radius: var(--border-radius);
  box-shadow:
    0 0 0 1px var(--line),
    var(--shadow);
}

ion-modal.dialog > .ion-page {
  position: relative;
  display: block;
  height: auto;
  contain: layout style;
}

ion-modal.dialog:not(.modal-sheet) {
  --width: min(32rem, 100% - 48px);
  --border-radius: 24px;
  --dialog-height: calc(100dvh - 48px);
}

ion-modal.dialog:not(.modal-sheet):has(app-dialog.wide) {
  --width: min(52rem, 100% - 48px);
}

:root ion-alert {
  --background: var(--surface);
  --backdrop-opacity: var(--ion-backdrop-opacity);
  --width: min(24rem, 100% - 32px);
  --max-width: none;
}

:root ion-alert .alert-wrapper {
  overflow-y: auto;
  border-radius: 20px;
  box-shadow:
    0 0 0 1px var(--line),
    var(--shadow);
}

:root ion-alert .alert-title {
  font-size: min(var(--text-lg), 28px);
  font-weight: 700;
}

:root ion-alert .alert-message {
  flex: none;
  max-height: none;
  color: var(--text);
  font-size: var(--text-md);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

:root ion-alert .alert-button {
  height: auto;
  min-height: var(--target);
  padding-inline: 16px;
  color: var(--tone);
  font-size: var(--text-md);
  font-weight: 600;
  text-transform: none;
}

:root ion-alert.md .alert-button-group {
  gap: 8px;
  padding: 8px 16px 16px;
}

:root ion-alert.md .alert-button {
  flex: 1 1 auto;
  margin: 0;
  border-radius: var(--radius-sm);
  background: var(--tone);
  color: var(--on-color);
}

:root ion-alert.md .alert-button-role-cancel {
  background: var(--tone-soft);
  color: var(--tone);
}

:root ion-alert.md .alert-button .alert-button-inner {
  justify-content: center;
  text-align: center;
}

:root :is(.alert-button, .action-sheet-button):focus-visible {
  outline: 3px solid var(--teal);
}

:root ion-action-sheet {
  --background: var(--surface);
  --backdrop-opacity: var(--ion-backdrop-opacity);
  --button-background-selected: var(--teal-soft);
  --color: var(--muted);
}

:root ion-action-sheet.md .action-sheet-wrapper {
  --border-radius: 24px;
}

:root ion-action-sheet.md .action-sheet-group:first-child {
  border-radius: 24px 24px 0 0;
}

:root ion-action-sheet .action-sheet-button {
  outline-offset: -3px;
}

:root ion-action-sheet .action-sheet-destructive {
  color: var(--red);
}

:root ion-action-sheet .action-sheet-icon {
  color: inherit;
}

/* Centred lines with icons of their own look ragged. */
:root ion-action-sheet.ios .action-sheet-icon {
  display: none;
}

ion-popover {
  --background: var(--surface);
}

ion-popover::part(content) {
  border-radius: var(--radius-sm);
}

ion-popover ion-list {
  border: 0;
  border-radius: 0;
}

/* Above the tab bar and the main action, and never in the way of a tap. */
ion-toast {
  --background: var(--text);
  --color: var(--ground);
  --button-color: currentColor;
  --border-radius: 14px;
  --box-shadow: var(--shadow);
  --max-width: 32rem;
  --start: 16px;
  --end: 16px;
  font-size: 0.9375rem;
  translate: 0 -84px;
}

ion-toast.failed {
  --background: var(--red);
  --color: var(--on-color);
}

ion-toast::part(wrapper),
ion-toast::part(container) {
  pointer-events: none;
}

ion-toast::part(button) {
  min-height: var(--target);
  font-size: inherit;
  font-weight: 600;
  letter-spacing: 0;
  text-decoration: underline;
  text-transform: none;
}

ion-toast:not([data-settling])::part(button) {
  pointer-events: auto;
}
