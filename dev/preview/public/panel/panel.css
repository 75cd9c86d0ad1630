#root.with-panel {
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dde3ec;
  color: #10375c;
  font: 13px/1.5 Poppins-Regular;
}
.with-panel iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  flex: none;
  border: 10px solid #0f172a;
  border-radius: 36px;
  box-shadow: 0 24px 60px #10375c40;
}
.with-panel aside {
  width: 300px;
  max-height: 96vh;
  overflow-y: auto;
}
.with-panel h1 {
  margin: 0;
  font: 22px Poppins-Bold;
}
.with-panel h2 {
  margin: 0 0 6px;
  font: 14px Poppins-SemiBold;
}
.with-panel section {
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  background: #fff;
}
.with-panel p {
  margin: 4px 0;
  color: #5b6b82;
  overflow-wrap: anywhere;
}
.with-panel code {
  color: #10375c;
  user-select: all;
}
.with-panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 0;
  accent-color: #10375c;
  cursor: pointer;
}
.with-panel details + details {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid #e2e8f0;
}
.with-panel summary {
  overflow-wrap: anywhere;
  cursor: pointer;
}
.with-panel .mail-text {
  padding: 8px 10px;
  border-radius: 8px;
  background: #eef2f7;
  color: #10375c;
  font-size: 12px;
  white-space: pre-wrap;
}
