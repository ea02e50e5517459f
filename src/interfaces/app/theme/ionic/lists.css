ion-card,
ion-list,
ion-accordion-group,
.list {
  margin: 0;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
}

ion-card {
  padding: 16px;
  box-shadow: none;
  font-size: inherit;
}

ion-card.featured {
  border-color: var(--tone);
  box-shadow: inset 0 0 0 1px var(--tone);
}

/* A card that can be tapped is laid out by its inner link or button. */
ion-card.ion-activatable {
  padding: 0;
}

ion-card::part(native) {
  display: inherit;
  flex: 1;
  flex-flow: inherit;
  align-items: inherit;
  gap: inherit;
  padding: 16px;
  background: none;
  box-sizing: border-box;
  line-height: inherit;
  text-align: start;
}

:is(ion-card, ion-item)::part(native):focus-visible {
  outline: 3px solid var(--teal);
  outline-offset: -3px;
}

/* One card of rows with a hairline between them. */
:root ion-list,
.list {
  display: flex;
  flex-direction: column;
  padding: 0;
}

:root :is(ion-list, .list):empty {
  display: none;
}

:is(ion-list, .list) > * {
  flex: none;
}

:is(ion-list, .list, ion-accordion-group) > * + * {
  border-top: 1px solid var(--line);
}

:is(ion-list, .list) :focus-visible {
  outline-offset: -3px;
}

ion-item {
  --min-height: var(--main-target);
  --padding-start: 14px;
  --inner-padding-end: 14px;
  --border-width: 0;
  --inner-border-width: 0;
  --background-focused-opacity: 0;
  --detail-icon-color: var(--muted);
  --detail-icon-opacity: 1;
  --detail-icon-font-size: 18px;
  font-size: var(--text-md);
}

/* What follows the label wraps under it when the text is large. */
ion-item::part(container) {
  flex-wrap: wrap;
  align-content: center;
  gap: 4px 12px;
  min-width: 0;
  padding-block: 10px;
}

ion-item::part(native) {
  line-height: 1.4;
}

ion-item > [slot='start'] {
  margin: 0 12px 0 0;
}

ion-item > [slot='end'] {
  margin: 0 0 0 8px;
}

ion-item > ion-icon {
  color: inherit;
  font-size: 1em;
}

:root ion-item > ion-label {
  flex: 1 1 8rem;
  min-width: 0;
  margin: 0;
  font-size: inherit;
  font-weight: 500;
  line-height: inherit;
  overflow-wrap: anywhere;
}

:root ion-item > ion-label p {
  margin: 1px 0 0;
  font-size: var(--text-sm);
  font-weight: 400;
  line-height: inherit;
}

:root ion-item > ion-label p:not(.toned) {
  color: var(--muted);
}

ion-item > :is(ion-checkbox, ion-radio, ion-toggle) {
  margin-block: -10px;
}

ion-note {
  --color: var(--muted);
}

ion-accordion {
  background: none;
}

ion-accordion > [slot='content'] {
  padding: 4px 16px 16px;
}

ion-accordion .ion-accordion-toggle-icon {
  color: var(--muted);
}

ion-skeleton-text {
  --border-radius: 8px;
  margin: 0;
}
