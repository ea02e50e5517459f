app-search-box {
  padding: 12px;
}

.table thead th {
  padding-block: 0;
}

thead button {
  min-height: var(--target);
  padding: 0;
  border: 0;
  background: none;
  line-height: 1.2;
  text-align: inherit;
}

thead [aria-sort] button {
  color: var(--text);
  font-weight: 700;
}

tbody tr {
  position: relative;
}

tbody th {
  width: 36%;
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
