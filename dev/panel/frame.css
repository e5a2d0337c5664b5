:root {
  color-scheme: light dark;
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 32px);
  --panel-width: 380px;
  --frame-gap: 32px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#f6f2e9, #171612);
  /* Without it, Chromium collapses the spaces of Plus Jakarta Sans. */
  text-rendering: geometricPrecision;
}

button,
input,
select {
  text-rendering: inherit;
}

#root,
.frame,
.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.phone {
  position: relative;
  overflow: hidden;
}

.closed-app {
  margin: auto;
  font:
    15px system-ui,
    sans-serif;
  text-align: center;
}

@media (min-width: 840px) {
  .frame {
    background: light-dark(#ddd6c4, #0b0b09);
    flex-direction: row-reverse;
    align-items: center;
    justify-content: center;
    gap: var(--frame-gap);
  }

  .phone {
    flex: none;
    width: var(--phone-width);
    height: var(--phone-height);
    border-radius: 28px;
    outline: 1px solid light-dark(#cfc7b2, #3a362d);
  }

  /* Modals are appended to the body. The transform confines their fixed layers to the phone. */
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    top: 50%;
    left: calc(50% - (var(--phone-width) + var(--frame-gap) + var(--panel-width)) / 2);
    width: var(--phone-width);
    height: var(--phone-height);
    overflow: hidden;
    border-radius: 28px;
    transform: translateY(-50%);
  }
}
