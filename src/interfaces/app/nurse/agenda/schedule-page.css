.stepper {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  text-align: center;
}

.day {
  gap: 8px;
  margin-top: 6px;
}

.views {
  min-height: var(--target);
}
