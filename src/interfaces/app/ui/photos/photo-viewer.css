.frame {
  height: calc(100dvh - 220px - var(--ion-safe-area-top, 0px) - var(--ion-safe-area-bottom, 0px));
  overflow: hidden;
  border-radius: var(--radius-sm);
  background: var(--grey-soft);
  container-type: size;
  cursor: zoom-in;
  touch-action: none;
  user-select: none;
}

.zoomed {
  cursor: grab;
}

.sheet {
  position: relative;
  height: 100%;
}

img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  max-width: none;
  height: 100cqh;
  object-fit: contain;
  translate: -50% -50%;
}

.sideways {
  width: 100cqh;
  height: 100cqw;
}

.tools {
  --min: 48px;
}
