:root {
  color-scheme: light dark;
  --canvas: light-dark(#f1f5f6, #0a1114);
  --card: light-dark(#ffffff, #162126);
  --well: light-dark(#e4ebed, #223037);
  --hairline: light-dark(#dae3e6, #293940);
  --outline: light-dark(#75878e, #6e828a);
  --ink: light-dark(#0b1d23, #edf5f7);
  --ink-muted: light-dark(#4a5e66, #a3b5bc);
  --brand: light-dark(#3fd8f2, #35c8e2);
  --brand-well: light-dark(#86e7f8, #76dcee);
  --brand-tint: light-dark(#d5f4fa, #10363f);
  --brand-text: light-dark(#00687d, #6fddf0);
  --on-brand: #04222a;
  --danger: light-dark(#b8282f, #ff9490);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 24px 16px;
  background: var(--canvas);
  color: var(--ink);
  font:
    16px/22px system-ui,
    sans-serif;
}

h1,
h2 {
  font-size: 18px;
  font-weight: 600;
  line-height: 24px;
}

button,
input {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: var(--well);
  color: inherit;
  font: inherit;
}

input {
  min-width: 0;
  border: 1px solid var(--outline);
  background: var(--card);
}

button {
  font-size: 15px;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  scale: 0.97;
}

:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 1px;
}

aside {
  display: grid;
  flex: 0 1 380px;
  align-content: start;
  gap: 24px;
  padding-top: 8px;
}

aside section {
  display: grid;
  gap: 8px;
}

aside p,
ul:empty::before {
  color: var(--ink-muted);
  font-size: 13px;
  line-height: 18px;
}

ul {
  padding: 0 16px;
  border-radius: 20px;
  background: var(--card);
  list-style: none;
}

ul:empty::before {
  content: attr(data-empty);
  display: block;
  padding: 16px 0;
}

li {
  padding: 16px 0;
}

li + li {
  border-top: 1px solid var(--hairline);
}

.code {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.code strong {
  font-size: 22px;
  letter-spacing: 0.12em;
  user-select: all;
}

pre {
  margin-top: 8px;
  font: inherit;
  font-size: 13px;
  line-height: 18px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
