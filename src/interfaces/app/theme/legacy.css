.button:where(a, button, label) {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target);
  min-height: var(--target);
  padding: 6px 16px;
  border: 1px solid transparent;
  border-radius: var(--radius-sm);
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  transition: scale 80ms;
  user-select: none;
}

.button:where(a, button, label).primary,
.button:where(a, button, label).main {
  background: var(--tone);
  color: var(--on-color);
}

.button:where(a, button, label).main {
  width: 100%;
  min-height: var(--main-target);
  border-radius: 14px;
  font-size: 1.0625rem;
}

.button:where(a, button, label).plain {
  padding-inline: 12px;
  background: none;
}

.button:where(a, button, label).outline {
  border-color: var(--line);
  background: var(--surface);
}

.button:where(a, button, label).icon {
  flex: none;
  padding: 0;
  font-size: min(1.125rem, 26px);
}

.button:where(a, button, label):disabled {
  background: var(--grey-soft);
  color: var(--grey);
  cursor: not-allowed;
}

.button:where(a, button, label).plain:disabled {
  background: none;
  opacity: 0.5;
}

.button:where(a, button, label):active:not(:disabled) {
  scale: 0.98;
}

.button:where(a, button, label)[aria-busy='true'] app-icon {
  display: none;
}

.button:where(a, button, label)[aria-busy='true']::before {
  flex: none;
  width: 1em;
  height: 1em;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
  content: '';
}

.chip:where(a, button, label, span) {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--target);
  min-height: var(--target);
  padding: 4px 14px;
  border: 1px solid var(--field-line);
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.9375rem;
  line-height: 1.2;
  text-decoration: none;
  user-select: none;
}

.chip:where(a, button, label, span):is([aria-pressed='true'], :has(:checked)) {
  border-color: var(--tone);
  background: var(--tone-soft);
  box-shadow: inset 0 0 0 1px var(--tone);
  color: var(--tone);
}

/* A real checkbox or radio, unseen, over the whole of its label. */
.covering-input {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  margin: 0;
  cursor: pointer;
  opacity: 0;
}

label:has(> .covering-input:focus-visible) {
  outline: 3px solid var(--teal);
  outline-offset: 2px;
}

/* Whatever can be tapped answers with a wash of its own text colour. */
@media (hover: hover) {
  :is(
      .button:where(a, button, label),
      .chip:where(a, button, label, span),
      .pressable,
      a.card,
      button.card
    ):hover:not(:disabled) {
    background-image: linear-gradient(color-mix(in srgb, currentColor 5%, transparent) 0 0);
  }
}

:is(
    .button:where(a, button, label),
    .chip:where(a, button, label, span),
    .pressable,
    a.card,
    button.card
  ):active:not(:disabled) {
  background-image: linear-gradient(color-mix(in srgb, currentColor 12%, transparent) 0 0);
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
