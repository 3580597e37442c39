@font-face {
  font-family: Lexend-Regular;
  src: url('../../assets/fonts/Lexend-Regular.ttf');
}
@font-face {
  font-family: Lexend-Medium;
  src: url('../../assets/fonts/Lexend-Medium.ttf');
}
@font-face {
  font-family: Lexend-SemiBold;
  src: url('../../assets/fonts/Lexend-SemiBold.ttf');
}
@font-face {
  font-family: Lexend-Bold;
  src: url('../../assets/fonts/Lexend-Bold.ttf');
}
