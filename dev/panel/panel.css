.panel {
  display: flex;
  flex-direction: column;
  max-height: 50%;
  background: light-dark(#ddd6c4, #0b0b09);
  color: light-dark(#1f2320, #f2eee3);
  font:
    13px/1.4 PlusJakartaSans_400Regular,
    system-ui,
    sans-serif;
}
.panel * {
  box-sizing: border-box;
}
.panel-content {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 0 10px 10px;
  overflow-y: auto;
}
.panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: light-dark(#fffdf8, #24221c);
}
.panel :is(h2, h3, p, ul) {
  margin: 0;
  padding: 0;
}
.panel :is(h2, h3, strong, button) {
  font-family: PlusJakartaSans_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}
.panel h2 {
  font-size: 15px;
}
.panel :is(h3, p) {
  color: light-dark(#565c55, #b8b3a4);
  font-size: 12px;
}
.panel :is(.controls, li) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.panel li {
  padding: 4px 0;
}
.panel li > span {
  flex: 1 1 180px;
  overflow-wrap: anywhere;
}
.panel .notification {
  margin-bottom: 4px;
  padding: 10px;
  border-radius: 12px;
  background: light-dark(#f6f2e9, #171612);
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 24px;
}
.panel :where(button, select, input:not([type='checkbox'])) {
  min-height: 28px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#ebe5d6, #343027);
  color: inherit;
  font: inherit;
}
.panel input[type='number'] {
  width: 84px;
}
.panel button {
  background: light-dark(#dceadf, #263b31);
  color: light-dark(#24584b, #93cdb5);
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.5;
}
.panel button.panel-toggle {
  flex: none;
  min-height: 24px;
  background: none;
  font-size: 11px;
}

@media (min-width: 840px) {
  .panel {
    width: var(--panel-width);
    height: var(--phone-height);
    max-height: none;
  }
  .panel-content {
    padding: 0;
  }
}
