:host {
  display: flex;
  align-items: center;
  overflow: clip;
  border: 1px solid color-mix(in srgb, var(--tone) 22%, transparent);
  border-radius: 8px;
  outline-offset: -2px;
  background-color: var(--tone-soft);
  color: var(--tone);
  container-type: size;
  cursor: pointer;
  font-size: 0.75rem;
  line-height: 1.25;
  user-select: none;
  white-space: nowrap;
}

:host([draggable='true']) {
  cursor: grab;
}

:host(.dragged) {
  opacity: 0.4;
}

/* The words of a long shift stay in sight while its start scrolls away. */
.words {
  position: sticky;
  left: var(--words-from, auto);
  display: flex;
  flex-direction: column;
  gap: 1px 4px;
  max-width: 100%;
  padding-inline: 3px 1px;
}

.when {
  display: flex;
  flex: none;
  align-items: center;
  gap: 2px;
}

ion-icon {
  font-size: 0.8em;
}

.who {
  overflow: hidden;
  font-weight: 600;
  text-overflow: ellipsis;
}

.work {
  font-weight: 400;
}

@container (width < 3.2rem) {
  .clock {
    display: none;
  }
}

@container (width < 4.4rem) {
  .name {
    display: none;
  }
}

@container (width >= 4.4rem) {
  .given-name {
    display: none;
  }
}

@container (width < 13rem) {
  .work {
    display: none;
  }
}

/* With one line only, a timeline's block leaves the time to the hours above it. */
@container (height < 2rem) {
  .words {
    flex-direction: row;
    gap: 2px;
  }

  :host(.timed) .clock {
    display: none;
  }
}

@container (height < 2rem) and (width < 7rem) {
  :host(:not(.timed)) .words {
    padding-inline: 2px 0;
    font-size: 0.6875rem;
    letter-spacing: -0.02em;
  }

  /* Beside the name there is room for one: the time of what is to come, or the icon of a state. */
  :host(.plain:not(.timed)) ion-icon,
  :host(:not(.plain, .timed)) .clock {
    display: none;
  }
}

@container (height < 2rem) and (width < 3.2rem) {
  :host(.timed) .words {
    gap: 0;
    padding-inline: 2px 0;
    font-size: 0.6875rem;
    letter-spacing: -0.02em;
  }

  :host(.timed.plain) ion-icon {
    display: none;
  }
}

/* In the flow, so that it scrolls with its block. */
.visually-hidden {
  position: static;
  flex: none;
  margin-inline-end: -1px;
}
