#root {
  min-width: 0;
  overflow: clip;
}
#root textarea {
  resize: none;
  field-sizing: content;
}
#root * {
  scrollbar-width: none;
}
#root :is(input, textarea):focus {
  outline: none;
}
/* heroui-native hides the code's real input on iOS and Android only. */
#root input[autocomplete='one-time-code'] {
  opacity: 0;
}
.dev-panel {
  display: none;
  width: 300px;
  padding-top: 24px;
  color: #e5e7eb;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
.dev-panel :is(h1, h2) {
  margin: 16px 0 6px;
  font-weight: 700;
}
.dev-panel :is(p, small) {
  color: #9ca3af;
}
.dev-panel :is(button, label) {
  display: flex;
  width: 100%;
  align-items: center;
  gap: 8px;
  margin-top: 6px;
  padding: 8px 12px;
  border-radius: 10px;
  background: #374151;
  cursor: pointer;
}
.dev-panel small {
  margin-left: auto;
}
.dev-dialog {
  margin: auto;
  padding: 20px;
  border-radius: 18px;
  font:
    16px system-ui,
    sans-serif;
}
.dev-dialog :is(input, button) {
  margin: 4px;
  padding: 10px 16px;
  border: 1px solid #9ca3af;
  border-radius: 12px;
}

@media (min-width: 760px) {
  body {
    display: flex;
    justify-content: center;
    gap: 32px;
    background: #1f2937;
  }
  body #root {
    flex: 0 0 390px;
  }
  .dev-panel {
    display: block;
  }
}
