.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

/* Equal parts side by side, which stack when each would be narrower than --min. */
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--min, 7.5rem), 100%), 1fr));
  gap: 8px;
}

/* Cards in as many columns as fit. */
.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(var(--min, 20rem), 100%), 1fr));
  gap: 12px;
}

/* A wide page's two halves: one under the other on a phone. */
.panes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  align-items: start;
  gap: 20px 24px;
}

.tight {
  gap: 4px;
}

.loose {
  gap: 20px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.panel {
  padding: 12px 16px;
  border-radius: var(--radius-sm);
  background: var(--tone-soft);
}

/* Names and values: <dl class="facts"><div><dt>…</dt><dd>…</dd></div></dl> */
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--min, 14rem), 100%), 1fr));
  gap: 12px 16px;
}

.facts dt {
  color: var(--muted);
  font-size: var(--text-sm);
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

.table :is(th, td) {
  padding: 10px 12px;
  text-align: start;
}

.table thead th {
  color: var(--muted);
  font-size: var(--text-sm);
  font-weight: 500;
}

.table :is(tbody, tfoot) tr {
  border-top: 1px solid var(--line);
}

.table .end {
  text-align: end;
}

.scroll-x {
  overflow-x: auto;
}

@media (max-width: 991.98px) {
  .laptop-only {
    display: none !important;
  }
}

@media (min-width: 992px) {
  .phone-only {
    display: none !important;
  }
}

/* A banner above the pages clears the status bar for them. */
app-urgent-banner:not([hidden]) ~ app-tabs {
  --page-inset-top: 0px;
}

/* An inner page with a main action has the bottom of the screen to itself. */
ion-tabs:has(.ion-page:not(.ion-page-hidden) > app-page.inner > ion-footer .slot > *)
  > ion-tab-bar {
  display: none;
}

/* The tab bar clears the home indicator, so the page above it need not. */
ion-tabs:has(> ion-tab-bar:not([hidden])) app-page:not(.inner) {
  --page-inset-bottom: 0px;
}

/* Ionic turns off a moving page's pointer events, which restyles all that inherits them, twice.
   So `app-page` does not inherit them, and this shield takes the taps. */
ion-router-outlet > .ion-page[style*='pointer-events']::after {
  position: absolute;
  inset: 0;
  z-index: 1000;
  content: '';
  pointer-events: auto;
}
