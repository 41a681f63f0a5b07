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
