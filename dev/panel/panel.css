/* Every rule is scoped, because the app's own document loads this file too. */
.preview {
  color-scheme: light dark;
  display: grid;
  flex: 1;
  grid-template-columns: 1fr auto minmax(360px, 1fr);
  grid-template-rows: 100%;
  align-items: center;
  gap: 28px;
  box-sizing: border-box;
  height: 100vh;
  padding: 16px 0;
  background: light-dark(#d9dfdf, #262b2b);
  color: light-dark(#171d1d, #dde4e3);
  font:
    14px/1.4 system-ui,
    sans-serif;
  accent-color: light-dark(#00696b, #80d4d5);
}

.preview iframe {
  grid-column: 2;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid #050707;
  border-radius: 32px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 30%);
}

.preview aside {
  max-width: 340px;
  max-height: 100%;
  overflow-y: auto;
}

.preview :is(h1, p, dl, dd) {
  margin: 0;
}

.preview h1 {
  font-size: 20px;
}

.preview :is(p, small, dt) {
  color: light-dark(#3f4948, #bec9c8);
}

.preview fieldset {
  margin: 12px 0 0;
  padding: 4px 12px 8px;
  border: 1px solid light-dark(#aab5b4, #4a5453);
  border-radius: 12px;
}

.preview legend {
  padding: 0 4px;
  font-weight: 600;
}

.preview :is(label, dl div) {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 26px;
  white-space: nowrap;
}

.preview :is(small, select, dd) {
  margin-left: auto;
}

.preview small {
  font-size: 11px;
  white-space: normal;
  text-align: right;
}

.preview dt {
  text-transform: capitalize;
}

.preview dd {
  font-family: ui-monospace, monospace;
  user-select: all;
}
