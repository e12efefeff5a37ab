/* Android's system font, so that text wraps here as it does there. */
@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: 'Comfortaa-Bold';
  src: url('../../src/assets/fonts/Comfortaa-Bold.ttf');
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

#phone * {
  scrollbar-width: none;
}

#phone input {
  outline: none;
}

@media (min-width: 500px) {
  body {
    background: #8a9199;
  }

  #phone {
    width: 390px;
    max-height: 844px;
    margin: auto;
    border-radius: 24px;
  }
}
