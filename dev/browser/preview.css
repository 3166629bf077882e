@font-face {
  font-family: 'Noto Sans JP';
  font-weight: 400;
  src: url('../../src/assets/fonts/NotoSansJP.ttf');
}

@font-face {
  font-family: 'Noto Sans JP';
  font-weight: 700;
  src: url('../../src/assets/fonts/NotoSansJP_bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: light-dark(#f5f5f5, #121212);
}

#root {
  display: flex;
  overflow: hidden;
}

/* A phone's scrollbars take no width, and the board's slots are sized on that basis. */
div {
  scrollbar-width: none;
}

/* Inset, because scroll views and rounded cards would clip an outer ring. */
:focus-visible:not(input) {
  outline: 2px solid light-dark(#121212, #ffffff);
  outline-offset: -2px;
}

/* A screen takes the focus when it opens, but is not a control. */
div[tabindex='-1']:focus-visible {
  outline: none;
}

#panel {
  display: none;
}

/* The document itself takes the phone's size, so dialogs stay inside the frame. */
@media (min-width: 900px) {
  html {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: max(16px, 50vh - 422px) 0 0 calc(50vw - 345px);
    background: light-dark(#cfd8dc, #263238);
  }

  body {
    transform: translateZ(0);
    box-shadow: 0 8px 32px rgb(0 0 0 / 30%);
  }

  #panel {
    position: absolute;
    top: 0;
    left: 430px;
    display: grid;
    gap: 12px;
    width: 260px;
    font:
      14px/1.5 'Noto Sans JP',
      sans-serif;
  }

  #panel :is(h2, p) {
    margin: 0;
  }

  #panel label {
    display: grid;
    gap: 2px;
  }

  #panel :is(select, input, button) {
    padding: 8px;
    border: 1px solid light-dark(#8f8f8f, #757575);
    border-radius: 8px;
    background: light-dark(#ffffff, #1e1e1e);
    font: inherit;
  }
}
