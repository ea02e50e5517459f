/* The form beside its preview, or above it on a phone. */
.two-panes {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px 24px;
}

@media (max-width: 767.98px) {
  .first {
    order: -1;
  }
}

@media (min-width: 768px) {
  .two-panes {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.what {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 1fr);
  gap: 8px;
}
