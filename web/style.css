/* The app's palette, from src/Components/theme.ts. */
:root {
  color-scheme: light dark;
  --primary: #00696b;
  --primary-container: #cdedec;
  --page: #edf2f1;
  --card: #ffffff;
  --text: #171d1d;
  --secondary-text: #3f4948;
  --divider: #bec9c8;
  --notice-container: #ffe9c2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #80d4d5;
    --primary-container: #124b4c;
    --page: #0f1515;
    --card: #1c2424;
    --text: #dde4e3;
    --secondary-text: #bec9c8;
    --divider: #3f4948;
    --notice-container: #4a3200;
  }
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 24px 12px 40px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

header,
footer,
h2 {
  padding: 0 4px;
}

h1 {
  margin: 4px 0 8px;
  font-size: 1.625rem;
  font-weight: 600;
  line-height: 1.25;
}

h2,
.brand {
  color: var(--primary);
  font-size: 1rem;
  font-weight: 600;
}

h2 {
  margin: 24px 0 8px;
}

p,
dd {
  margin: 0;
}

a {
  color: var(--primary);
}

header p,
dd,
footer {
  color: var(--secondary-text);
}

footer {
  margin-top: 24px;
  font-size: 0.875rem;
}

code {
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--primary-container);
  color: var(--text);
  font-size: 0.875em;
  overflow-wrap: anywhere;
}

ol,
dl,
.notice {
  margin: 0;
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
}

.notice {
  margin-top: 12px;
  background: var(--notice-container);
}

ol {
  padding-left: 36px;
}

li + li {
  margin-top: 12px;
}

li::marker {
  color: var(--primary);
  font-weight: 600;
}

dt,
strong {
  font-weight: 600;
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}
