.dev {
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #1e293b;
}
.dev-workbench,
.dev-scrim {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
}
.dev-workbench {
  background: #e2e8f0;
}
.dev-scrim {
  background: rgb(15 23 42 / 55%);
}
.dev-workbench iframe {
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid #0b1220;
  border-radius: 28px;
  background: #f8fafc;
}
.dev-card {
  box-sizing: border-box;
  display: grid;
  gap: 12px;
  width: 340px;
  max-width: 100%;
  max-height: 100%;
  overflow: auto;
  padding: 16px;
  border-radius: 16px;
  background: white;
}
.dev h2,
.dev p {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.dev h2 {
  font-size: 17px;
}
.dev fieldset,
.dev form {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.dev legend {
  padding: 0 0 4px;
  font-weight: 600;
  color: #475569;
}
.dev label,
.dev .dev-buttons {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: center;
  gap: 6px;
}
.dev button,
.dev select,
.dev input:is([type='date'], [type='number']) {
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 8px;
  border: 1px solid #94a3b8;
  border-radius: 8px;
  background: #f8fafc;
  font: inherit;
  color: inherit;
}
.dev input[type='checkbox'] {
  justify-self: start;
  width: 20px;
  height: 20px;
  margin: 0;
}
.dev button {
  cursor: pointer;
}
.dev .dev-primary {
  border-color: #295e94;
  background: #295e94;
  color: white;
}
.dev output {
  min-height: 20px;
}
.dev-tab {
  position: fixed;
  top: 45%;
  right: 0;
  padding: 10px 1px;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #475569;
  color: white;
  font:
    600 10px/13px system-ui,
    sans-serif;
  writing-mode: vertical-rl;
  cursor: pointer;
}
