:root {
  color-scheme: light dark;
  --line: light-dark(#cfc4b2, #3c322b);
  --surface: light-dark(#fbf7f0, #241d19);
}

body {
  margin: 0;
  background: light-dark(#e6ddcd, #0d0a08);
  color: light-dark(#211712, #f7f0e7);
  font: 14px / 20px PlusJakartaSans-Medium;
}

.workbench {
  display: flex;
  flex-wrap: wrap;
  gap: 48px;
  align-items: start;
  justify-content: center;
  padding: 24px;
}

.phone {
  overflow: hidden;
  border: 8px solid #211712;
  border-radius: 44px;
  background: var(--surface);
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  display: grid;
  gap: 16px;
  width: 320px;
}

h1,
p {
  margin: 0;
}

h1 {
  font: 30px / 36px Fraunces-Bold;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin: 0;
  padding: 16px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
}

legend {
  float: left;
  width: 100%;
  padding: 0;
  font: 17px / 22px Fraunces-SemiBold;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

button,
select {
  flex-grow: 1;
  padding: 8px 14px;
  border: 1px solid var(--line);
  border-radius: 999px;
  background: var(--surface);
  font: inherit;
  cursor: pointer;
}

select {
  flex-grow: 0;
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #b0461c;
}

fieldset p {
  width: 100%;
  overflow-wrap: anywhere;
}

a {
  color: light-dark(#b0461c, #f28e5f);
}
