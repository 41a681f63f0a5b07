body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  margin: 24px;
  background: #e9e4e0;
  color: #231b18;
  font:
    14px/20px system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
}
iframe {
  width: 390px;
  height: 844px;
  border: 6px solid #1b1614;
  border-radius: 48px;
}
form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  width: 390px;
  margin-top: 12px;
  accent-color: #c6432a;
}
aside {
  width: 260px;
}
button {
  margin-bottom: 8px;
  padding: 8px 14px;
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
