@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}

/* The app's palette with its default accent (style/theme.js). */
:root {
  color-scheme: light dark;
  --page: #ffffff;
  --panel: #f1f5f9;
  --panel-outline: transparent;
  --hairline: rgb(0 0 0 / 10%);
  --ink: #000000;
  --soft-ink: #52525b;
  --accent: #a707ab;
  --on-accent: #ffffff;
  --danger: #bc1010;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0a;
    --panel: #18181b;
    --panel-outline: rgb(255 255 255 / 10%);
    --hairline: rgb(255 255 255 / 10%);
    --ink: #ffffff;
    --soft-ink: #a1a1aa;
    --accent: #f44bf8;
    --on-accent: #000000;
    --danger: #f26363;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding-inline: 1rem;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding-block: 1rem;
  font-size: 1.375rem;
  font-weight: 700;
}

main,
form,
.field {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

main {
  flex: 1;
  padding-block: 1rem 2.5rem;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  margin-block: 0.5rem;
  color: var(--accent);
  font-size: 0.75rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

a {
  color: var(--accent);
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
  border-top: 1px solid var(--hairline);
  font-size: 0.875rem;
  font-weight: 600;
}

nav a {
  padding-block: 1rem;
  text-decoration: none;
}

strong,
label,
dt {
  color: var(--ink);
  font-weight: 600;
}

.lead,
.note,
dd {
  color: var(--soft-ink);
}

.note,
.field-error,
label,
dd {
  font-size: 0.875rem;
}

.panel {
  padding: 1rem;
  border: 1px solid var(--panel-outline);
  border-radius: 1rem;
  background: var(--panel);
}

dl div + div {
  margin-top: 0.875rem;
  padding-top: 0.875rem;
  border-top: 1px solid var(--hairline);
}

.field {
  gap: 0.375rem;
}

input,
textarea,
.alert {
  width: 100%;
  padding: 0.75rem;
  border: 1px solid var(--accent);
  border-radius: 0.5rem;
  background: var(--page);
  color: inherit;
  font: inherit;
}

.field :focus-visible {
  outline-offset: -1px;
}

textarea {
  resize: vertical;
}

button {
  min-height: 3rem;
  border: 0;
  border-radius: 0.75rem;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.danger,
.alert,
[aria-invalid] {
  --accent: var(--danger);
}

.alert,
.field-error {
  color: var(--danger);
}
