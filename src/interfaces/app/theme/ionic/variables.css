/* Ionic's palette, in terms of ours. */
:root {
  --ion-font-family: -apple-system, Roboto, 'Segoe UI', system-ui, sans-serif;
  --ion-background-color: var(--ground);
  --ion-background-color-rgb: 250, 247, 242;
  --ion-text-color: var(--text);
  --ion-text-color-rgb: 28, 40, 38;
  --ion-border-color: var(--line);
  --ion-item-background: var(--surface);
  --ion-card-background: var(--surface);
  --ion-card-color: var(--text);
  --ion-overlay-background-color: var(--surface);
  --ion-backdrop-color: #0a1211;
  --ion-backdrop-opacity: 0.55;
  --ion-placeholder-color: var(--muted);
  --ion-placeholder-opacity: 1;

  --ion-color-primary: var(--teal);
  --ion-color-primary-rgb: 11, 107, 102;
  --ion-color-primary-contrast: var(--on-color);
  --ion-color-primary-shade: var(--teal);
  --ion-color-primary-tint: var(--teal);
  --ion-color-danger: var(--red);
  --ion-color-danger-contrast: var(--on-color);
  --ion-color-danger-shade: var(--red);
  --ion-color-danger-tint: var(--red);

  /* Ionic's greys. Those for text stop at ours, which keeps its contrast. */
  --ion-background-color-step-50: color-mix(in srgb, var(--text) 5%, var(--surface));
  --ion-background-color-step-100: color-mix(in srgb, var(--text) 10%, var(--surface));
  --ion-background-color-step-150: color-mix(in srgb, var(--text) 15%, var(--surface));
  --ion-background-color-step-200: color-mix(in srgb, var(--text) 20%, var(--surface));
  --ion-background-color-step-250: color-mix(in srgb, var(--text) 25%, var(--surface));
  --ion-background-color-step-300: color-mix(in srgb, var(--text) 30%, var(--surface));
  --ion-text-color-step-50: var(--text);
  --ion-text-color-step-100: var(--text);
  --ion-text-color-step-150: var(--text);
  --ion-text-color-step-200: var(--text);
  --ion-text-color-step-250: var(--muted);
  --ion-text-color-step-300: var(--muted);
  --ion-text-color-step-350: var(--muted);
  --ion-text-color-step-400: var(--muted);
  --ion-text-color-step-450: var(--muted);
  --ion-text-color-step-500: var(--muted);
  --ion-text-color-step-550: var(--muted);
  --ion-text-color-step-600: var(--muted);
  --ion-text-color-step-650: var(--muted);
  --ion-text-color-step-700: var(--muted);
}

@media (prefers-color-scheme: dark) {
  :root {
    --ion-background-color-rgb: 18, 24, 23;
    --ion-text-color-rgb: 235, 240, 238;
    --ion-color-primary-rgb: 111, 211, 200;
  }
}
