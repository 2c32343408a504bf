@font-face {
  font-family: Poppins-SemiBold;
  src: url(/fonts/Poppins-SemiBold.ttf);
}
@font-face {
  font-family: Poppins-Medium;
  src: url(/fonts/Poppins-Medium.ttf);
}
@font-face {
  font-family: Nunito-Medium;
  src: url(/fonts/Nunito-Medium.ttf);
}
@font-face {
  font-family: Nunito-Bold;
  src: url(/fonts/Nunito-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  margin: 0;
  min-width: 0;
  overflow: hidden;
}

/* A phone draws neither scroll bars nor a focus ring around text inputs. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A phone breaks a word that is wider than its container, wherever the text is aligned. */
[dir='auto']:not(input, textarea) {
  overflow-wrap: anywhere;
}
