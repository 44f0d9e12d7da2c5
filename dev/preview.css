@font-face {
  font-family: Montserrat-Medium;
  src: url('../assets/fonts/Montserrat-Medium.ttf');
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../assets/fonts/Montserrat-SemiBold.ttf');
}
@font-face {
  font-family: Montserrat-Bold;
  src: url('../assets/fonts/Montserrat-Bold.ttf');
}

html {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  background: #dfe6ee;
}

/* The body is the phone's screen. Its transform confines modals, which are fixed to the body. */
body {
  width: min(100%, var(--screen-width, 430px));
  flex: 1;
  min-height: 0;
  margin: 0 auto;
  overflow: clip;
  transform: translateZ(0);
  user-select: none;
}

#root {
  position: absolute;
  inset: 0;
  display: flex;
}

/* A phone has no scroll bar that takes width, and no focus ring around a field or a heading. */
* {
  scrollbar-width: none;
}
input,
[tabindex='-1'] {
  outline: none;
}

#preview-panel {
  color: #14202e;
  font: 11px/22px system-ui, sans-serif;
  text-align: center;
}

#preview-panel p {
  margin: 0;
  overflow: hidden;
  white-space: nowrap;
}

#preview-panel button {
  display: block;
  max-width: 320px;
  margin: 8px;
  padding: 10px;
  border: 0;
  border-radius: 10px;
  background: #14202e;
  color: #fff;
  font: 12px/17px system-ui, sans-serif;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  cursor: pointer;
}

/* Messages stand beside the column where there is room, and under it otherwise. */
@media (min-width: 1120px) {
  #preview-messages {
    position: fixed;
    bottom: 0;
    left: 0;
  }
}
