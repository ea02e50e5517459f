.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field-label {
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}

legend.field-label {
  margin-bottom: 6px;
}

/* The outline around an input and whatever stands beside it. */
.field-box {
  display: flex;
  align-items: center;
  width: 100%;
  min-height: 52px;
  padding: 0;
  border: 1px solid var(--field-line);
  border-radius: var(--radius-sm);
  background: var(--surface);
  text-align: start;
}

.field-box:focus-within {
  border-color: var(--teal);
  outline: 2px solid var(--teal);
  outline-offset: 0;
}

.field-box:is(.invalid, :has([aria-invalid='true'])) {
  border-color: var(--red);
  outline-color: var(--red);
}

.field-box > .field-end {
  padding-inline-end: 14px;
  color: var(--muted);
}

.field-optional {
  color: var(--muted);
  font-weight: 400;
}

:root .field-box > :is(ion-input, ion-textarea, ion-select) {
  --padding-top: 12px;
  --padding-bottom: 12px;
  --padding-start: 14px;
  --padding-end: 14px;
  --highlight-height: 0;
  --highlight-color-focused: var(--teal);
  --placeholder-color: var(--muted);
  --placeholder-opacity: 1;
  flex: 1;
  min-width: 0;
  min-height: 50px;
  font-size: inherit;
}

:root .field-box > ion-input {
  --padding-top: 0px;
  --padding-bottom: 0px;
}

/* The whole box takes the tap, not only the line of text. */
:root .field-box > ion-input input {
  min-height: 50px;
}

:root .field-box :is(input, textarea) {
  outline: none;
  scroll-margin-block: 48px;
}

:root .field-box > ion-textarea textarea {
  overflow-y: auto;
}

:root .field-box > ion-textarea textarea,
:root .field-box > ion-textarea .native-wrapper::after {
  max-height: 16rem;
}

/* A locked field's value must stay readable, so its box alone shows that it is locked. */
:root .field-box > :is(.input-disabled, .textarea-disabled, .select-disabled) {
  opacity: 1;
}

.field-box:has(> :is(.input-disabled, .textarea-disabled, .select-disabled)) {
  background: var(--grey-soft);
}

ion-checkbox,
ion-radio,
ion-toggle {
  min-height: var(--target);
  font-size: inherit;
}

:is(ion-checkbox, ion-radio, ion-toggle)::part(label) {
  overflow: visible;
  white-space: normal;
}

ion-checkbox.checkbox-label-placement-end::part(label),
ion-radio.radio-label-placement-end::part(label) {
  margin-inline: 12px 0;
}

ion-checkbox {
  --size: min(1.5rem, 32px);
  --border-color: var(--field-line);
  --checkbox-background: var(--surface);
}

ion-radio {
  --color: var(--field-line);
}

ion-toggle {
  --track-background: var(--field-line);
}

ion-datetime {
  --background: var(--surface);
  --wheel-fade-background-rgb: var(--ion-background-color-rgb);
  margin-inline: auto;
  border-radius: var(--radius);
}

:root ion-searchbar {
  --background: var(--surface);
  --color: var(--text);
  --icon-color: var(--muted);
  --clear-button-color: var(--muted);
  --placeholder-color: var(--muted);
  --placeholder-opacity: 1;
  --border-radius: var(--radius-sm);
  --box-shadow: inset 0 0 0 1px var(--field-line);
  min-height: 0;
  padding: 0;
  contain: none;
}

:root ion-searchbar .searchbar-input-container .searchbar-input {
  min-height: var(--target);
  /* Ionic sets it for each mode and state. */
  padding-inline: 44px !important;
  outline-offset: -2px;
  font-size: var(--text-md);
  text-overflow: ellipsis;
}

:root ion-searchbar .searchbar-search-icon {
  inset: 0 auto 0 14px;
  width: 20px;
  height: 100%;
}

:root ion-searchbar .searchbar-clear-button {
  inset: 0 0 0 auto;
  width: var(--target);
}

/* Ionic hides it in one rule with a selector of Internet Explorer's, for which browsers drop the rule. */
ion-searchbar .searchbar-input::-webkit-search-cancel-button {
  display: none;
}

/* Material's underline. The box shows the focus. */
.field-box :is(.input-highlight, .textarea-highlight) {
  display: none;
}
