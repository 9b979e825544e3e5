@font-face {
  font-family: Inter-Regular;
  font-weight: 400;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  font-weight: 500;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  font-weight: 800;
  src: url('../src/assets/fonts/Inter-ExtraBold.ttf');
}

html {
  display: flex;
  height: 100%;
  overflow: hidden;
  background: #0a0a0a;
}

/* The body is the phone: containment keeps sheets, which are fixed to the window, inside it. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  contain: strict;
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

#shapes {
  display: none;
}

/*
 * A computer's window holds a device, in the shape that is picked beside it. Any other window is the
 * device itself.
 */
@media (min-width: 1200px) and (min-height: 500px) and (hover: hover) {
  body {
    width: min(var(--width, 390px), 100% - 260px);
    height: min(var(--height, 844px), 100% - 40px);
    border-radius: 32px;
    box-shadow: 0 0 0 10px #26282e;
  }

  #shapes {
    position: fixed;
    top: 20px;
    left: 12px;
    display: block;
    width: 100px;
    padding: 6px;
    border: 0;
    border-radius: 8px;
    background: #26282e;
    color: #fff;
    font:
      12px Inter-Medium,
      sans-serif;
  }
}

/* What stands in for a phone's notification. */
.banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 14px 16px;
  border: 0;
  border-radius: 20px;
  background: #26282e;
  box-shadow: 0 8px 24px rgb(0 0 0 / 40%);
  color: #fff;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  text-align: left;
}

.banner b {
  display: block;
  font-family: Inter-Bold, sans-serif;
}
