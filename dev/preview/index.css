body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  margin: 16px;
  background: #e9e5dd;
  color: #211c16;
  font:
    13px system-ui,
    sans-serif;
}
iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #211c16;
  border-radius: 24px;
  background: #211c16;
}
