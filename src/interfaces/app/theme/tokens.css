:root {
  --ground: #faf7f2;
  --surface: #ffffff;
  --line: #e7e1d7;
  --field-line: #7d8886;
  --text: #1c2826;
  --muted: #55625f;
  --shadow: 0 8px 32px rgb(28 40 38 / 18%);

  /* Each colour is for text and icons, on the ground, on a card or on its own soft tint. */
  --teal: #0b6b66;
  --teal-soft: #e1f1ee;
  --blue: #1b4a9e;
  --blue-soft: #e3ecfc;
  --amber: #7a4b00;
  --amber-soft: #fdefd2;
  --green: #17652b;
  --green-soft: #e0f3e4;
  --red: #a82218;
  --red-soft: #fde6e3;
  --grey: #505a58;
  --grey-soft: #edebe5;
  /* Text on a button filled with one of the colours above. */
  --on-color: #ffffff;

  --text-xs: 0.8125rem;
  --text-sm: 0.875rem;
  --text-md: 1rem;
  --text-lg: 1.1875rem;
  --text-xl: 1.5rem;

  /* Space stays in pixels, so that large text gets the room. */
  --gutter: 16px;
  --radius: 16px;
  --radius-sm: 12px;
  --target: 48px;
  --main-target: 56px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121817;
    --surface: #1c2423;
    --line: #303b39;
    --field-line: #7f8d8a;
    --text: #ebf0ee;
    --muted: #a7b4b1;
    --shadow: 0 8px 32px rgb(0 0 0 / 55%);

    --teal: #6fd3c8;
    --teal-soft: #173a37;
    --blue: #a6c4fa;
    --blue-soft: #1c2e4d;
    --amber: #f3c772;
    --amber-soft: #3d2f12;
    --green: #8fd9a0;
    --green-soft: #193822;
    --red: #ffaaa0;
    --red-soft: #48201c;
    --grey: #b9c3c1;
    --grey-soft: #2b3433;
    --on-color: #0c1a18;
  }
}

@media (min-width: 992px) {
  :root {
    --gutter: 24px;
  }
}

:root,
.tone-teal {
  --tone: var(--teal);
  --tone-soft: var(--teal-soft);
}

.tone-blue {
  --tone: var(--blue);
  --tone-soft: var(--blue-soft);
}

.tone-amber {
  --tone: var(--amber);
  --tone-soft: var(--amber-soft);
}

.tone-green {
  --tone: var(--green);
  --tone-soft: var(--green-soft);
}

.tone-red {
  --tone: var(--red);
  --tone-soft: var(--red-soft);
}

.tone-grey {
  --tone: var(--grey);
  --tone-soft: var(--grey-soft);
}
