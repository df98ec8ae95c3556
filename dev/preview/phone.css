@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: Inter-Regular;
  src: url('../../app/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../app/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../app/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../app/assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
}
#root {
  display: flex;
  height: 100vh;
  overflow: hidden;
}

/* A phone draws neither scroll bars nor focus rings. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
