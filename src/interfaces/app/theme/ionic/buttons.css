/* A button takes its colour from the nearest `tone-` class. */
ion-button {
  --background: var(--tone-soft);
  --color: var(--tone);
  --background-hover: currentColor;
  --background-hover-opacity: 0.06;
  --background-focused-opacity: 0;
  --background-activated: currentColor;
  --background-activated-opacity: 0.12;
  --color-hover: var(--color);
  --color-focused: var(--color);
  --color-activated: var(--color);
  --border-radius: var(--radius-sm);
  --box-shadow: none;
  --opacity: 1;
  --padding-top: 6px;
  --padding-bottom: 6px;
  --padding-start: 16px;
  --padding-end: 16px;
  /* A grid, so that the inner button fills a host that its row has stretched. */
  display: inline-grid;
  min-width: var(--target);
  min-height: var(--target);
  margin: 0;
  font-size: 0.9375rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  vertical-align: middle;
}

ion-button::part(native) {
  min-width: 0;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

:is(ion-button, ion-back-button)::part(native):focus-visible {
  outline: 3px solid var(--teal);
  outline-offset: 2px;
}

ion-button:where(.primary, .main) {
  --background: var(--tone);
  --color: var(--on-color);
}

ion-button:where(.main) {
  --border-radius: 14px;
  width: 100%;
  min-height: var(--main-target);
  font-size: 1.0625rem;
}

ion-button:where(.button-clear) {
  --background: transparent;
  --padding-start: 12px;
  --padding-end: 12px;
}

ion-button:where(.button-outline) {
  --background: var(--surface);
  --border-width: 1px;
}

ion-button:where(.button-outline)::part(native) {
  border-color: var(--line);
}

ion-button:where(.button-has-icon-only) {
  --padding-top: 0;
  --padding-bottom: 0;
  --padding-start: 0;
  --padding-end: 0;
  flex: none;
  font-size: min(1.125rem, 26px);
}

ion-button:where(.button-disabled:not(.button-clear)) {
  --background: var(--grey-soft);
  --color: var(--grey);
  opacity: 1;
}

ion-button > ion-icon {
  margin: 0;
  font-size: 1em;
}

ion-button > ion-icon:not([slot]),
ion-button > [slot='start'] {
  margin-inline: 0 8px;
}

ion-button > [slot='end'] {
  margin-inline: 8px 0;
}

/* Ionic moves `aria-busy` to the inner button, and shows it here too. */
ion-button[aria-busy='true'] > ion-icon {
  display: none;
}

ion-button[aria-busy='true']::part(native)::before {
  position: absolute;
  inset: auto 0 0;
  height: 3px;
  background: linear-gradient(currentColor 0 0) no-repeat 0 / 40% 100%;
  animation: busy 0.7s ease-in-out infinite alternate;
  content: '';
}

@keyframes busy {
  to {
    background-position: 100%;
  }
}

/* One of our components that is nothing but a button. */
.button-host {
  display: inline-grid;
  min-width: var(--target);
}

ion-chip {
  --background: var(--surface);
  --color: var(--text);
  justify-content: center;
  gap: 6px;
  min-width: var(--target);
  min-height: var(--target);
  margin: 0;
  padding: 4px 14px;
  border: 1px solid var(--field-line);
  border-radius: 24px;
  font-size: 0.9375rem;
  line-height: 1.2;
  user-select: none;
}

ion-chip:is(:hover, .ion-activated) {
  background-image: linear-gradient(color-mix(in srgb, currentColor 6%, transparent) 0 0);
}

ion-chip:is([aria-pressed='true'], [aria-checked='true']) {
  --background: var(--tone-soft);
  --color: var(--tone);
  border-color: var(--tone);
  box-shadow: inset 0 0 0 1px var(--tone);
}

ion-chip > ion-icon {
  margin: 0;
  color: inherit;
  font-size: 1em;
}

ion-badge {
  --background: var(--tone-soft);
  --color: var(--tone);
  --padding-top: 4px;
  --padding-bottom: 4px;
  --padding-start: 10px;
  --padding-end: 10px;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  border-radius: 1em;
  font-size: var(--text-xs);
  font-weight: 600;
  line-height: 1.3;
  text-align: start;
  white-space: normal;
}

/* How many things wait somewhere. */
ion-badge.count {
  --background: var(--red);
  --color: var(--on-color);
  --padding-top: 1px;
  --padding-bottom: 1px;
  --padding-start: 6px;
  --padding-end: 6px;
  font-weight: 700;
}

ion-progress-bar {
  --background: var(--tone-soft);
  --progress-background: var(--tone);
  height: 6px;
  border-radius: 3px;
}

ion-spinner {
  --color: var(--tone);
}

/* Whatever else can be tapped answers with a wash of its own text colour. */
@media (hover: hover) {
  .pressable:hover,
  ion-card.ion-activatable:hover {
    background-image: linear-gradient(color-mix(in srgb, currentColor 5%, transparent) 0 0);
  }
}

.pressable:active {
  background-image: linear-gradient(color-mix(in srgb, currentColor 12%, transparent) 0 0);
}

ion-segment {
  --background: var(--grey-soft);
  display: flex;
  justify-content: start;
  width: auto;
  margin: 0;
  border-radius: 24px;
  background: var(--grey-soft);
}

ion-segment-button {
  --color: var(--grey);
  --color-checked: var(--on-color);
  --color-hover: var(--text);
  --background-hover-opacity: 0;
  --background-focused-opacity: 0;
  --border-width: 0;
  --border-radius: 24px;
  --indicator-color: var(--teal);
  --indicator-height: 100%;
  --indicator-box-shadow: none;
  --padding-start: 16px;
  --padding-end: 16px;
  flex: 1 1 auto;
  min-width: var(--target);
  max-width: none;
  min-height: var(--target);
  margin: 0;
  font-size: var(--text-sm);
  font-weight: 600;
  letter-spacing: 0;
  line-height: 1.1;
  text-transform: none;
  white-space: normal;
}

/* Two or three choices wrap their words rather than hide one. More of them scroll. */
.segment-scrollable > ion-segment-button {
  flex-shrink: 0;
  white-space: nowrap;
}

/* A segment reads its new value from what was tapped, which must not be the label. */
ion-segment-button * {
  pointer-events: none;
}

ion-segment-button::part(native) {
  /* What has the role takes the tap, as voice control and tests expect. */
  pointer-events: auto;
  min-height: var(--target);
  color: var(--color);
  opacity: 1;
}

ion-segment-button.segment-button-checked::part(native) {
  color: var(--color-checked);
}

ion-segment-button::part(native):focus-visible {
  outline: 3px solid var(--text);
  outline-offset: -3px;
}

ion-segment-button::part(indicator) {
  inset: 0;
  padding: 4px;
  box-sizing: border-box;
}

ion-segment-button::part(indicator-background) {
  border-radius: 20px;
}
