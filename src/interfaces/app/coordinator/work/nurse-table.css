app-search-box {
  padding: 12px;
}

.table thead th {
  padding-block: 0;
}

thead ion-button {
  --color: var(--muted);
  --padding-start: 4px;
  --padding-end: 4px;
  min-width: min-content;
  margin-inline: -4px;
  font: inherit;
  line-height: 1.2;
  text-align: inherit;
}

thead ion-button::part(native) {
  overflow-wrap: normal;
}

thead [aria-sort] ion-button {
  --color: var(--text);
  font-weight: 700;
}

td {
  white-space: nowrap;
}

tbody tr {
  position: relative;
}

tbody th {
  width: 26%;
  height: var(--main-target);
  font-weight: 400;
}

a {
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

/* The whole row is the link. */
a::after {
  position: absolute;
  inset: 0;
  content: '';
}

.services {
  display: flex;
  flex-wrap: wrap;
  gap: 0 10px;
}

@media (max-width: 991.98px) {
  tbody th {
    width: 60%;
  }
}
