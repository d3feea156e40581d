* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--background);
  color: var(--text);
  font:
    100% / 1.4 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
  /* Keeps the width the same on short and long tabs. */
  overflow-y: scroll;
  text-wrap: pretty;
  /* Keeps a focused control clear of the sticky bars. */
  scroll-padding-top: 10rem;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2 {
  font-size: var(--font-title);
  font-weight: 400;
  line-height: 1.25;
}

strong {
  font-weight: 500;
}

a,
button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;
  touch-action: manipulation;
}

:focus-visible,
:has(> .overlay-input:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: var(--focus-offset, 2px);
}

h2:focus-visible {
  outline: 0;
}

.supporting-text {
  color: var(--text-secondary);
  font-size: var(--font-label);
}

.caption {
  color: var(--text-secondary);
  font-size: var(--font-caption);
}

.muted {
  color: var(--text-secondary);
}

.accent {
  color: var(--primary);
}

.icon {
  flex: none;
  box-sizing: content-box;
  width: var(--icon-size, 24px);
  height: var(--icon-size, 24px);
  fill: currentColor;
}

/* Material's state layer: a tint of the text color over the element's own background. */
.pressable {
  --tint: 0%;
  box-shadow: inset 0 0 0 100vmax color-mix(in srgb, currentColor var(--tint), transparent);
  cursor: pointer;
  transition: box-shadow var(--duration);

  @media (hover: hover) {
    &:hover {
      --tint: 6%;
    }
  }

  &:active {
    --tint: 12%;
  }
}

:disabled {
  pointer-events: none;
}

/* A transparent native input that covers the element that draws it. */
.overlay-input {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  min-height: var(--touch-size);
  margin: auto;
  opacity: 0;
  cursor: pointer;
}

.time-digits {
  font-family: Digits, sans-serif;
  font-variant-numeric: tabular-nums;
  line-height: 1;
  white-space: nowrap;
}

.time-colon {
  position: relative;
  top: -0.11em;
  margin: 0 0.02em;
}

.time-period {
  font-size: max(1rem, 0.2em);
  word-spacing: 0.15em;
}
