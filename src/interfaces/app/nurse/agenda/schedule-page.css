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
  --text-sm: min(0.875rem, 20px);
  min-height: var(--target);
}
