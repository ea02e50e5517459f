:host {
  container-type: inline-size;
}

a {
  display: grid;
  grid-template:
    'who status'
    'what what'
    'nurse progress' / minmax(0, 1fr) fit-content(50%);
  align-items: center;
  gap: 2px 12px;
  padding: 12px 14px;
  color: var(--text);
  text-decoration: none;
}

.who {
  display: flex;
  flex-direction: column;
  grid-area: who;
}

.name {
  font-weight: 600;
  overflow-wrap: anywhere;
}

.what {
  grid-area: what;
}

.nurse {
  grid-area: nurse;
}

app-progress {
  grid-area: progress;
}

app-customer-badge {
  grid-area: status;
  justify-self: end;
}

@media (max-width: 991.98px) {
  app-progress {
    justify-self: end;
    --bar: none;
  }
}

@media (min-width: 992px) {
  a {
    grid-template: 'disc who what nurse progress status' / auto 5fr 4fr 3fr 3fr 8.5rem;
    gap: 16px;
    padding-block: 10px;
  }
}

/* Large text on a phone. */
@container (max-width: 15rem) {
  a {
    grid-template: 'who' 'status' 'what' 'nurse' 'progress' / minmax(0, 1fr);
  }

  app-customer-badge,
  app-progress {
    justify-self: start;
  }
}
