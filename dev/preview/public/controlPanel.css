body {
  align-items: start;
  background: #d9dee5;
  color: #1f2328;
  display: flex;
  font:
    14px system-ui,
    sans-serif;
  gap: 32px;
  justify-content: center;
  margin: 0;
}
#phone {
  background: white;
  border: 0;
  border-radius: 32px;
  height: min(844px, calc(100vh - 32px));
  margin-top: 16px;
  width: 390px;
}
#panel {
  width: 320px;
}
h1 {
  font-size: 18px;
}
fieldset {
  border: 1px solid #8b8d97;
  border-radius: 8px;
  margin-bottom: 8px;
}
label,
#notifications > *,
#sharedFiles > * {
  display: flex;
  gap: 8px;
  margin: 4px 0;
  text-align: left;
}
select,
input:not([type='checkbox']) {
  margin-left: auto;
}

@media (max-width: 760px) {
  #phone {
    border-radius: 0;
    height: 100vh;
    margin: 0;
    width: 100vw;
  }
  #panel {
    display: none;
  }
}
