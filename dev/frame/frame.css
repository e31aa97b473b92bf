/* react-native-safe-area-context reads the insets from the padding of a hidden element. */
.system-bars > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* The filter makes each glyph black or white, against whatever is behind it. */
.system-bars::after {
  content: '';
  position: fixed;
  inset: 0;
  z-index: 2147483647;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  mask:
    url('./clock.svg') left 32px top 17px no-repeat,
    url('./indicators.svg') right 24px top 18px no-repeat,
    url('./homeBar.svg') center bottom 8px no-repeat;
}

.phone-frame {
  width: 100%;
  border: 0;
}

@media (min-width: 600px) {
  #root:has(.phone-frame) {
    align-items: center;
    justify-content: center;
    color-scheme: light dark;
    background: light-dark(#e3e6ec, #05070c);
  }

  .phone-frame {
    color-scheme: normal;
    width: 390px;
    height: min(844px, 100% - 48px);
    border-radius: 44px;
    box-shadow:
      0 0 0 10px #111318,
      0 0 0 12px #3c414c,
      0 30px 70px 10px rgb(0 0 0 / 30%);
  }
}
