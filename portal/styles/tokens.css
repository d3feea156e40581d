/* scripts/buildPortal.mts resolves @digit-font to a subset of Barlow Semi Condensed Medium. */
@font-face {
  font-family: Digits;
  src: url("@digit-font") format("woff2");
}

:root {
  --gap: 12px;
  --radius-small: 8px;
  --radius-medium: 12px;
  --radius-large: 16px;
  --radius-full: 99px;
  --touch-size: 48px;
  --font-caption: 0.75rem;
  --font-label: 0.875rem;
  --font-title: 1.375rem;
  --duration: 150ms;

  @media (min-width: 48rem) {
    --gap: 16px;
  }

  @media (prefers-reduced-motion: reduce) {
    --duration: 0s;
  }
}

/* The clock card and toasts are dark in both color schemes. */
:root,
.clock-card,
.toast {
  --primary: #c0c1ff;
  --on-primary: #22237c;
  --primary-container: #3a3c93;
  --on-primary-container: #e1e0ff;
  --tonal: #454559;
  --on-tonal: #e2e0f9;
  --background: #0d0e15;
  --card: #1b1b23;
  --raised: #292931;
  --field: #34343c;
  --divider: #292931;
  --text: #e5e1e6;
  --text-secondary: #b4b1bd;
  --text-inactive: #918f9a;
  --outline: #918f9a;
  --outline-variant: #46464f;
  --error: #ffb4ab;
  --error-container: #3d0e0c;
  --on-error-container: #ffdad6;
  --success: #9fd8af;
}

@media (prefers-color-scheme: light) {
  :root {
    --primary: #5255ad;
    --on-primary: #ffffff;
    --primary-container: #e1e0ff;
    --on-primary-container: #070369;
    --tonal: #cdccfa;
    --on-tonal: #191a2c;
    --background: #fcf8ff;
    --card: #efecf7;
    --raised: #eae7f2;
    --field: #e4e1ec;
    --divider: #dfdce8;
    --text: #1c1b1f;
    --text-secondary: #46464f;
    --text-inactive: #68676f;
    --outline: #777680;
    --outline-variant: #c8c5d0;
    --error: #ba1a1a;
    --error-container: #ffdad6;
    --on-error-container: #410002;
    --success: #1e6b3a;
  }
}
