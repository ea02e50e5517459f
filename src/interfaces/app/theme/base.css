html {
  background: var(--ground);
  font-family: var(--ion-font-family);
  accent-color: var(--teal);
}

/* On iOS this makes 1rem follow the reader's text size. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}

body {
  line-height: 1.4;
  text-wrap-style: pretty;
}

h1,
h2,
h3,
h4,
p,
ul,
ol,
dl,
dd,
figure,
fieldset {
  margin: 0;
}

h1,
h2,
h3,
h4 {
  font-size: var(--text-md);
  font-weight: 700;
  line-height: 1.25;
}

h1 {
  font-size: var(--text-xl);
  letter-spacing: -0.01em;
}

ul[class],
ol[class] {
  padding: 0;
  list-style: none;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

a {
  color: var(--teal);
}

button {
  color: inherit;
  cursor: pointer;
  font: inherit;
}

hr {
  width: 100%;
  margin: 0;
  border: 0;
  border-top: 1px solid var(--line);
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--teal);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

ion-icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  vertical-align: -0.25em;
  --ionicon-stroke-width: 36px;
}

/* Shows until the app has started. */
.splash {
  position: fixed;
  inset: 0;
  margin: auto;
}

.title {
  font-size: var(--text-lg);
  font-weight: 700;
  line-height: 1.25;
}

.strong {
  font-weight: 700;
}

.small {
  font-size: var(--text-sm);
}

.muted {
  color: var(--muted);
}

.toned {
  color: var(--tone);
}

.numeric {
  font-variant-numeric: tabular-nums;
}

/* Text as someone typed it, line breaks included. */
.typed {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
