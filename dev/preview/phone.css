@font-face {
  font-family: AtkinsonHyperlegibleMono-Bold;
  src: url('../../assets/fonts/AtkinsonHyperlegibleMono-Bold.ttf');
}

@font-face {
  font-family: Bitter-Bold;
  src: url('../../assets/fonts/Bitter-Bold.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
}

body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

body.keyboard-open::after {
  content: 'Keyboard';
  display: grid;
  place-items: center;
  height: max(253px, 40vh);
  background: #2b2b2e;
  color: #b8b8bd;
  font: 15px Inter-Regular;
}
