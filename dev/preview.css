@font-face {
  font-family: BarlowSemiCondensed_500Medium;
  src: url("@expo-google-fonts/barlow-semi-condensed/500Medium/BarlowSemiCondensed_500Medium.ttf");
}

@font-face {
  font-family: BarlowSemiCondensed_200ExtraLight;
  src: url("@expo-google-fonts/barlow-semi-condensed/200ExtraLight/BarlowSemiCondensed_200ExtraLight.ttf");
}

@font-face {
  font-family: DSEG7Classic-BoldItalic;
  src: url("dseg/fonts/DSEG7-Classic/DSEG7Classic-BoldItalic.ttf");
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

/* As on the phone, a drag selects no text and a scroll bar takes no space. */
#root {
  display: flex;
  user-select: none;
}

#root * {
  scrollbar-width: none;
}

#backlight {
  position: fixed;
  inset: 0;
  background: #000;
  opacity: 0;
  pointer-events: none;
}

/* The stand-in for Android's time and date pickers. */
dialog {
  padding: 24px;
  border: 0;
  border-radius: 28px;
  background: #292931;
  color: #e5e1e6;
  color-scheme: dark;
  font:
    500 14px Roboto,
    system-ui,
    sans-serif;
  text-align: right;
}

dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}

dialog label {
  display: grid;
  gap: 16px;
  margin-bottom: 16px;
  text-align: left;
}

dialog input {
  padding: 12px 16px;
  border: 0;
  border-radius: 8px;
  outline: 0;
  background: #3a3c93;
  color: #e1e0ff;
  font: 48px BarlowSemiCondensed_500Medium;
}

dialog button {
  min-width: 64px;
  height: 48px;
  border: 0;
  background: none;
  color: #c0c1ff;
  font: inherit;
  cursor: pointer;
}
