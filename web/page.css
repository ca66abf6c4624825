@font-face {
  font-family: TonequiltSans-Regular;
  src: url(../assets/fonts/TonequiltSans-Regular.latin.woff2);
}

@font-face {
  font-family: TonequiltSans-Regular;
  src: url(../assets/fonts/TonequiltSans-Regular.further.woff2);
  unicode-range: U+100-52F, U+1E00-2012, U+201A-201B, U+201E-2021, U+2030-2038;
}

@font-face {
  font-family: TonequiltSans-SemiBold;
  src: url(../assets/fonts/TonequiltSans-SemiBold.latin.woff2);
}

@font-face {
  font-family: TonequiltSans-SemiBold;
  src: url(../assets/fonts/TonequiltSans-SemiBold.further.woff2);
  unicode-range: U+100-52F, U+1E00-2012, U+201A-201B, U+201E-2021, U+2030-2038;
}

@font-face {
  font-family: TonequiltSans-Italic;
  src: url(../assets/fonts/TonequiltSans-Italic.latin.woff2);
}

@font-face {
  font-family: TonequiltSans-Italic;
  src: url(../assets/fonts/TonequiltSans-Italic.further.woff2);
  unicode-range: U+100-52F, U+1E00-2012, U+201A-201B, U+201E-2021, U+2030-2038;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url(../assets/fonts/MaterialDesignIcons.woff2);
}

html {
  color-scheme: dark;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#app {
  display: flex;
}

input {
  text-overflow: ellipsis;
}
