.language {
  margin-inline-end: -12px;
}

/* The picture keeps its own colours in dark mode. */
.hero {
  display: grid;
  overflow: hidden;
  border-radius: 24px;
  background: #0b6b66;
  color: #ffffff;
}

.hero img {
  justify-self: center;
  width: min(100%, 320px);
  height: auto;
}

.words {
  gap: 8px;
  padding: 4px 20px 22px;
}

.words h2 {
  font-size: min(1.625rem, 11vw);
  letter-spacing: -0.015em;
  white-space: pre-line;
}

.words p {
  color: #d9f0ec;
}

.hero ~ section,
.panes {
  margin-top: 10px;
}

.services {
  --min: 9.5rem;
}

.services ion-card {
  display: flex;
  height: 100%;
  align-items: center;
  gap: 10px;
  padding: 10px;
  font-size: var(--text-sm);
  font-weight: 500;
  line-height: 1.25;
}

.services li:first-child {
  grid-column: 1 / -1;
}

.requirements li {
  display: flex;
  gap: 10px;
}

.steps {
  counter-reset: step;
}

.steps li {
  position: relative;
  padding: 0.3rem 0 20px calc(2rem + 12px);
  counter-increment: step;
}

.steps li::before {
  position: absolute;
  top: 0;
  left: 0;
  width: 2rem;
  border-radius: 50%;
  background: var(--teal-soft);
  color: var(--teal);
  content: counter(step);
  font-weight: 700;
  line-height: 2rem;
  text-align: center;
}

.steps li:not(:last-child)::after {
  position: absolute;
  top: calc(2rem + 4px);
  bottom: 4px;
  left: calc(1rem - 1px);
  width: 2px;
  background: var(--line);
  content: '';
}

.steps li:last-child {
  padding-bottom: 0;
}

.steps li:last-child::before {
  background: var(--teal);
  color: var(--on-color);
}

[footer] ion-button {
  font-size: 1.0625rem;
}

@media (min-width: 700px) {
  .hero {
    grid-template-columns: 1fr auto;
    align-items: center;
    padding-inline: 24px;
  }

  .hero img {
    order: 1;
    width: min(36vw, 400px);
  }

  .services {
    --min: 14rem;
  }

  .words {
    padding: 24px;
    font-size: var(--text-lg);
  }

  .words h2 {
    font-size: 2.5rem;
  }
}
