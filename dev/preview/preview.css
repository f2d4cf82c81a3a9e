.gradient {
  position: absolute;
  inset: 0;
}
.article {
  flex: 1;
  border: 0;
}
input:focus {
  outline: none;
}

.desk {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 24px;
  overflow: auto;
  background: #e2e8f0;
  color: #0f172a;
  font: 14px system-ui;
}
.desk > iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 64px);
  border: 8px solid #0f172a;
  border-radius: 32px;
}
.desk form {
  display: grid;
  align-content: start;
  gap: 8px;
  width: 320px;
}
.desk h2 {
  margin-top: 12px;
  font-weight: 700;
}
.desk label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.desk :is(input, select, button) {
  padding: 4px 8px;
  border: 1px solid #64748b;
  border-radius: 6px;
  background: white;
}
.desk output {
  overflow-wrap: anywhere;
}

/* A phone honours `thumbColor` when a switch is on; react-native-web does not. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
