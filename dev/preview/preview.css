@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

* {
  box-sizing: border-box;
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  overflow: hidden;
  background: #e4e4ea;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

#phone {
  flex: none;
  width: 410px;
  height: min(864px, 100% - 24px);
  overflow: hidden;
  border: 10px solid #111;
  border-radius: 44px;
}

#app {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}
#app input {
  outline: none;
}

#panel {
  display: grid;
  grid-template-columns: 340px 280px;
  align-content: start;
  align-items: start;
  gap: 12px;
  height: min(864px, 100% - 24px);
  overflow-y: auto;
  color: #111;
}

@media (max-width: 1120px) {
  #panel {
    grid-template-columns: 320px;
  }
}

@media (max-width: 799px) {
  #phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  #panel {
    display: none;
  }
}

#panel .column {
  display: grid;
  gap: 12px;
}
#panel section {
  display: grid;
  gap: 8px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
}
#panel h2 {
  margin: 0;
  color: #636366;
  font: 12px Inter-SemiBold;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}
#panel p {
  margin: 0;
  color: #48484a;
}
#panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
#panel button,
#panel select,
#panel input[type='text'] {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: #f2f2f7;
  color: inherit;
  font: 13px Inter-Medium;
}
#panel button {
  cursor: pointer;
}
#panel button:disabled {
  cursor: default;
  opacity: 0.4;
}
#panel button[aria-pressed='true'] {
  background: #0761e0;
  color: #fff;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#panel label > :last-child {
  width: 170px;
}

.display {
  padding: 12px 14px;
  border-radius: 10px;
  background: #101812;
  color: #7dff9b;
  font: 13px/1.5 monospace;
}
.display div {
  display: flex;
  justify-content: space-between;
}
.display .fare {
  justify-content: end;
  font-size: 34px;
  line-height: 1.2;
}

.paper {
  margin: 0;
  padding: 12px 10px;
  border: 1px dashed #c7c7cc;
  background: #fffef8;
}
.paper pre {
  margin: 0;
  font: 12px/1.4 monospace;
}
.paper svg {
  display: block;
  width: 100%;
}
