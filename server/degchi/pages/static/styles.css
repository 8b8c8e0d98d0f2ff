@font-face {
  font-family: Fraunces;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Fraunces-Bold.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-Bold.ttf');
}

/* The colours of the app's theme/tokens.json. */
:root {
  color-scheme: light dark;
  --background: #fbf7f0;
  --surface: #ffffff;
  --border: #e8dfd1;
  --border-strong: #948676;
  --foreground: #211712;
  --foreground-muted: #6b5e55;
  --primary: #b0461c;
  --primary-muted: #fcebdf;
  --on-primary: #ffffff;
  --warning: #7f5300;
  --warning-muted: #fff1cf;
  --danger: #b02e2a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #17120f;
    --surface: #241d19;
    --border: #3c322b;
    --border-strong: #84756a;
    --foreground: #f7f0e7;
    --foreground-muted: #b8aa9e;
    --primary: #f28e5f;
    --primary-muted: #3f2417;
    --on-primary: #2a1207;
    --warning: #f0c566;
    --warning-muted: #3a2e12;
    --danger: #f2908a;
  }
}

* { box-sizing: border-box; }

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--foreground);
  font: 500 0.9375rem/1.55 'Plus Jakarta Sans', system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header, h1, h2 { font-family: Fraunces, Georgia, serif; font-weight: 700; }
header { display: flex; align-items: center; gap: 10px; font-size: 1.375rem; }
h1 { margin: 28px 0 8px; font-size: 1.875rem; line-height: 1.2; }
h2 { margin: 0 0 8px; font-size: 1.1875rem; line-height: 1.3; }
p, ul { margin: 0 0 12px; }
ul { padding-left: 20px; }
li + li { margin-top: 6px; }
li::marker, a { color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

nav { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 20px; }
nav a { display: flex; align-items: center; min-height: 44px; font-weight: 700; }
nav a[aria-current] { color: var(--foreground); text-decoration: none; }

.muted { color: var(--foreground-muted); }
.outcome { padding: 40px 0 12px; text-align: center; }
.outcome h1 { margin-top: 16px; }

.card, .notice { margin-top: 12px; padding: 16px; border-radius: 20px; }
.card { border: 1px solid var(--border); background: var(--surface); }
.card > :last-child, .notice > :last-child { margin-bottom: 0; }
.notice { background: var(--warning-muted); color: var(--warning); }
.notice a { color: inherit; font-weight: 700; }

label { display: block; margin-bottom: 6px; font-weight: 700; }

input {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms the page when a field's text is smaller. */
  font-size: 1rem;
}

input[name='code'] { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.3em; text-align: center; }
input[aria-invalid] { border-color: var(--danger); }
.error { margin: 6px 0 0; color: var(--danger); }

button {
  width: 100%;
  min-height: 50px;
  margin-top: 16px;
  border: 0;
  border-radius: 25px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:active { opacity: 0.8; }
button.danger { background: var(--danger); }
button.secondary { margin-top: 8px; background: var(--primary-muted); color: var(--primary); }
