.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #5c6370;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  user-select: none;
  position: relative;
  display: flex;
  width: 390px;
  height: min(844px, 100%);
  overflow: clip;
  border-radius: 28px;
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  box-sizing: border-box;
  width: 340px;
  height: min(844px, 100%);
  padding: 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
  color: #0d0d0d;
}
.panel h2,
.panel p {
  margin: 0;
  font-size: 14px;
}
.panel label {
  display: grid;
  grid-template-columns: 1fr 180px;
  align-items: center;
}
.panel select,
.panel button {
  padding: 6px;
  font: inherit;
}
.panel iframe {
  flex: 0 0 340px;
  border: 0;
}
.panel img {
  border: 1px solid #cdd5e0;
}
.panel-tab {
  display: none;
}
.notification {
  position: absolute;
  inset: 12px 12px auto;
  z-index: 1;
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #f2f2f7;
  color: #0d0d0d;
  box-shadow: 0 4px 24px #0006;
  font: inherit;
  text-align: left;
}
.dialog-backdrop {
  position: absolute;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-items: center;
  background: #0008;
}
.dialog-backdrop > div {
  width: 260px;
  padding: 20px 16px 8px;
  border-radius: 18px;
  background: #f2f2f7;
  color: #0d0d0d;
  text-align: center;
}
.dialog-backdrop strong {
  font-size: 17px;
}
.dialog-backdrop button {
  width: 50%;
  min-height: 48px;
  border: 0;
  background: none;
  color: #0055b3;
  font:
    600 16px system-ui,
    sans-serif;
  vertical-align: middle;
}
.dialog-backdrop button[data-destructive="true"] {
  color: #b01818;
}

@media (width < 800px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .panel {
    position: fixed;
    inset: 0 0 0 auto;
    z-index: 10001;
    display: none;
    max-width: 90%;
    height: 100%;
    border-radius: 0;
  }
  .panel-tab {
    position: fixed;
    top: 40%;
    right: 0;
    z-index: 10002;
    display: block;
    width: 6px;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #8885;
  }
  .panel-tab[aria-expanded="true"] + .panel {
    display: flex;
  }
}
