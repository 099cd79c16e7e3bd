.shield {
  position: fixed;
  z-index: 10000;
  width: 16px;
  aspect-ratio: 1;
  translate: -50% -50%;
  cursor: pointer;
  touch-action: manipulation;

  /* A finger does not land on the same spot twice. */
  @media (any-pointer: coarse) {
    width: 44px;
  }
}
