:root {
  --inset-top: 24px;
  --inset-bottom: 16px;
  color-scheme: light dark;
}

@media (min-height: 800px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring on a text field, or on the first button of a sheet. */
input:focus,
textarea:focus,
[aria-modal] :focus {
  outline: none;
}

/* On a phone, a multiline field without a height grows with its text. */
textarea {
  field-sizing: content;
}

/* fontScale.ts sets the attribute and both variables. */
[data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/* A desktop browser has no insets, so they are set on the element that the app measures. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 20000;
  pointer-events: none;
  color: CanvasText;
}

.system-bars::before {
  content: attr(data-time);
  position: absolute;
  left: 30px;
  font: 600 14px / var(--inset-top) system-ui;
}

.system-bars::after {
  content: '';
  position: absolute;
  inset: auto 33% 7px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

.system-notification {
  position: fixed;
  inset: var(--inset-top) 10px auto;
  z-index: 20000;
  display: grid;
  padding: 14px 18px;
  border-radius: 20px;
  background: light-dark(#fff, #37302b);
  box-shadow: 0 8px 30px rgb(0 0 0 / 30%);
  font: 14px / 20px system-ui;
  text-align: left;
}

.picker-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 45%);
}

.picker {
  display: grid;
  gap: 18px;
  width: 312px;
  padding: 24px 24px 16px;
  border-radius: 28px;
  background: light-dark(#fff, #241d19);
  font: 15px PlusJakartaSans-SemiBold;
}

.picker h2 {
  font: 26px Fraunces-Bold;
}

.picker input {
  width: 100%;
  padding: 14px;
  border: 1px solid light-dark(#948676, #84756a);
  border-radius: 14px;
  background: none;
  font-size: 18px;
}

.picker footer {
  display: flex;
  justify-content: end;
}

.picker button {
  min-width: 72px;
  min-height: 44px;
  color: light-dark(#b0461c, #f28e5f);
}
