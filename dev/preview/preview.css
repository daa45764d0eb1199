@import '@fontsource/roboto/300.css';
@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #3a3f40;
}

/* The transform makes the body contain the app's fixed-position sheets. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/* A phone draws neither scroll bars nor an outline around a focused input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
  line-height: 22px !important;
}

/* React Navigation gives tab labels the desktop's font. */
[role='tab'] > [dir] {
  font-family: Roboto, sans-serif !important;
}
