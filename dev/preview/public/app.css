@font-face {
  font-family: Poppins-Regular;
  src: url('/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('/fonts/Poppins-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}
#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #10375c;
}

/* FlashList mounts every row under display: none, so a covered screen keeps its layout instead. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
#root [aria-hidden='true'][style*='z-index: -1'] {
  visibility: hidden;
}
