* {
  margin: 0;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  gap: 28px;
  margin: 20px;
  background: #e9e4e0;
  color: #231b18;
  font:
    14px/20px system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 28px;
}
iframe {
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 6px solid #1b1614;
  border-radius: 48px;
}
aside {
  display: grid;
  gap: 8px;
  width: 356px;
}
h1 {
  font-size: 22px;
  line-height: 28px;
}
h2 {
  font-size: 15px;
}
aside > h2,
.columns {
  margin-top: 4px;
}
ol,
ul {
  padding-left: 20px;
}
#status,
legend,
#mail:empty {
  color: #62554f;
}
#mail:empty {
  padding: 0;
}
#mail:empty::before {
  content: 'Sign in with any address, and its code appears here.';
}
.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 12px;
}
form {
  display: grid;
  gap: 8px;
  padding: 12px;
  border-radius: 14px;
  background: #fff;
  accent-color: #c6432a;
}
fieldset {
  padding: 0;
  border: 0;
  border-radius: 4px;
}
fieldset:focus {
  outline: 3px solid #c6432a;
  outline-offset: 3px;
}
legend {
  padding: 0;
  font-size: 12px;
}
label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 2px 0;
  cursor: pointer;
}
button {
  padding: 8px;
  border: 0;
  border-radius: 10px;
  background: #fff;
  color: #8f2c18;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}
form button {
  background: #f6efeb;
}
.tray {
  display: contents;
}
.tray button {
  background: #231b18;
  color: #fff;
  font-weight: 400;
  text-align: start;
  overflow-wrap: anywhere;
}
