html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../assets/fonts/BarlowCondensed-Bold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-Medium';
  src: url('../assets/fonts/BarlowCondensed-Medium.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The active tab covers the others. Toggling their pointer-events would restyle every element. */
div[style*='z-index: -1'],
div[style*='z-index: -1'] > * {
  pointer-events: auto !important;
}
