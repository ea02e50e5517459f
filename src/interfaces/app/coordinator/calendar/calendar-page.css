:host ::ng-deep ion-content {
  container-type: size;
}

/* The lanes scroll by themselves, so they take exactly the room that is left. */
.filling {
  height: max(24rem, 100cqh - 30px);
}

.controls {
  display: flex;
  flex-direction: column;
  gap: 4px 16px;
}

@media (min-width: 992px) {
  .controls {
    flex-flow: row wrap;
    justify-content: space-between;
  }

  .listing app-session-list {
    max-width: 56rem;
  }
}

/* A mouse needs less than a finger, and the lanes get what it leaves. */
@media (pointer: fine) and (min-width: 992px) {
  .controls {
    --target: 2rem;
  }

  .filling {
    gap: 8px;
    height: max(24rem, 100cqh - 8px);
    margin-block: -6px -16px;
  }
}
