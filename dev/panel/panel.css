#panel {
  display: none;
}

/* The body is the phone: its transform keeps dialogs inside the frame. */
@media (min-width: 860px) {
  html {
    --phone-width: 390px;
    --phone-height: min(844px, 100vh - 32px);
    --gap: 40px;
    --panel-width: 380px;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: var(--gap);
    overflow: hidden;
  }

  html > body {
    flex: none;
    width: var(--phone-width);
    height: var(--phone-height);
    border-radius: 28px;
    box-shadow: 0 0 0 6px #22324d;
    transform: translateZ(0);
  }

  /* A tap's place is told from the page's corner, which on a phone is the screen's too. */
  [data-testid='tap-shield'] {
    translate: calc(
        (var(--phone-width) + var(--gap) + var(--panel-width) - 100vw) / 2
      )
      calc((var(--phone-height) - 100vh) / 2);
  }

  #panel {
    display: block;
    width: var(--panel-width);
    max-height: calc(100vh - 32px);
    overflow-y: auto;
    color: #c9d6dd;
    font:
      13px/1.4 system-ui,
      sans-serif;
  }
}

#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-bottom: 14px;
}

#panel legend {
  margin-bottom: 5px;
  color: #fff;
  font-weight: 600;
}

#panel p,
#panel ul {
  width: 100%;
}

#panel ul {
  max-height: 96px;
  overflow-y: auto;
}

#panel li + li {
  margin-top: 4px;
}

#panel button,
#panel select {
  padding: 4px 10px;
  border: 1px solid #3b5368;
  border-radius: 8px;
  background: #122535;
  text-align: left;
  white-space: pre-line;
}

#panel button:hover {
  background: #1c374d;
}
