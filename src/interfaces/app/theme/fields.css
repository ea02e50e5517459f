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

.field-box:has(> :is(input, textarea, select):disabled) {
  background: var(--grey-soft);
}

.field-box > :is(input, textarea, select, .field-value) {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: 46px;
  padding: 12px 14px;
  border: 0;
  border-radius: inherit;
  outline: none;
  background: none;
  scroll-margin-block: 48px;
}

.field-box > textarea {
  min-height: 5rem;
  max-height: 16rem;
  resize: none;
  field-sizing: content;
}

.field-box option {
  background: var(--surface);
}

.field-box ::placeholder {
  color: var(--muted);
  opacity: 1;
}

.field-box ::-webkit-date-and-time-value {
  text-align: start;
}

.field-box > .field-end {
  padding-inline-end: 14px;
  color: var(--muted);
}

.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  cursor: pointer;
}

.check > input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
}

.field-optional {
  color: var(--muted);
  font-weight: 400;
}
