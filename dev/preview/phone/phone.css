@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
  /* Unlike hidden, clip cannot be scrolled by focus or by a script. */
  overflow: clip;
}
* {
  scrollbar-width: none;
}
/* A multiline TextInput on a phone grows with its text. */
textarea {
  field-sizing: content;
}

.notification {
  position: fixed;
  z-index: 100000;
  inset: 50px 12px auto;
  display: grid;
  gap: 2px;
  padding: 14px 18px;
  border: 0;
  border-radius: 20px;
  background: #1f2937;
  color: white;
  font: 15px Lexend-Regular;
  text-align: left;
  box-shadow: 0 8px 24px #0005;
}
.notification strong {
  font: 16px Lexend-SemiBold;
}

.date-time-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid #7b8490;
  border-radius: 14px;
  background: transparent;
  font: 18px Lexend-Medium;
}
