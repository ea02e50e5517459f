:host {
  display: block;
  container-type: inline-size;
}

.cells {
  display: grid;
  grid-template:
    'who status'
    'what what'
    'nurse progress' / minmax(0, 1fr) fit-content(50%);
  align-items: center;
  gap: 2px 12px;
  width: 100%;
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
  .cells {
    grid-template: 'disc who what nurse progress status' / auto 5fr 4fr 3fr 3fr 8.5rem;
    gap: 16px;
  }
}

/* Large text on a phone. */
@container (max-width: 15rem) {
  .cells {
    grid-template: 'who' 'status' 'what' 'nurse' 'progress' / minmax(0, 1fr);
  }

  app-customer-badge,
  app-progress {
    justify-self: start;
  }
}
