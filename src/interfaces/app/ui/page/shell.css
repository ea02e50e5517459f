:host {
  flex-direction: row;
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.pages {
  position: relative;
  flex: 1;
}

/* The tab bar clears the home indicator, so the page above it need not. */
.main:has(app-tab-bar.shown) {
  --page-inset-bottom: 0px;
}
