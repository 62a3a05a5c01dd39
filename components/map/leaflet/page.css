/* In the web app the icon font is already loaded. */
@font-face {
  font-family: ionicons;
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
}

body > div {
  position: fixed;
  inset: 0;
}
