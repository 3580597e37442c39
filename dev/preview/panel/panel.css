@import '../fonts.css';

body {
  margin: 0;
  background: #e6ebe8;
  color: #111827;
  font: 14px Lexend-Regular;
}
#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 20px;
  padding: 14px;
}
h2,
legend {
  margin: 0 0 8px;
  font: 15px Lexend-SemiBold;
}
h3,
small,
a {
  margin: 8px 0 6px;
  color: #4b5563;
  font: 13px Lexend-Regular;
}
.phone {
  position: relative;
  overflow: hidden;
  border: 6px solid #111827;
  border-radius: 52px;
}
.phone::after {
  content: '';
  position: absolute;
  top: 11px;
  left: 135px;
  width: 120px;
  height: 34px;
  border-radius: 17px;
  background: black;
}
.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
}
aside {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 390px;
}
section {
  min-width: 0;
  padding: 16px;
  border-radius: 20px;
  background: white;
}
.switches {
  display: flex;
}
fieldset {
  display: grid;
  flex: 1;
  gap: 4px;
  margin: 0;
  padding: 0;
  border: 0;
  accent-color: #047857;
}
label {
  display: flex;
  align-items: center;
  gap: 4px;
}
button {
  margin: 0 6px 6px 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: #d1fae5;
  color: #064e3b;
  font: 13px Lexend-SemiBold;
  cursor: pointer;
}
summary {
  overflow: hidden;
  padding: 8px 0;
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;
}
details iframe {
  width: 100%;
  height: 500px;
  border: 0;
  border-radius: 12px;
}
[role='alert'] {
  color: #c81e1e;
}
