@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../../packages/native-ui/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-ExtraBold';
  src: url('../../packages/native-ui/fonts/BricolageGrotesque-ExtraBold.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-Medium';
  src: url('../../packages/native-ui/fonts/BricolageGrotesque-Medium.ttf');
}

@font-face {
  font-family: 'MartianMono-SemiBold';
  src: url('../../packages/native-ui/fonts/MartianMono-SemiBold.ttf');
}

@font-face {
  font-family: 'NotoSans-Bold';
  src: url('../../packages/native-ui/fonts/NotoSans-Bold.ttf');
}

@font-face {
  font-family: 'NotoSerif-Bold';
  src: url('../../packages/native-ui/fonts/NotoSerif-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: dark;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A device's scroll indicators take no space, and its text is not hinted to whole pixels. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* A native view does not shrink unless its style says so. */
svg {
  flex-shrink: 0;
}

/* The app's selection colour, which react-native-web ignores. */
::selection {
  background: #ffa73366;
}

/* A native multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout, as on a phone. Under React Navigation's `display: none`,
 * FlashList measures every row as 0 pixels high and mounts the whole library.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
