:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #000000);
  --surface: light-dark(#f1f4f4, #15191a);
  --surface-raised: light-dark(#e4eaea, #222728);
  --border: light-dark(#d5dddd, #2c3334);
  --text-primary: light-dark(#0b0f10, #ffffff);
  --text-secondary: light-dark(#525e5f, #a3adae);
  --accent: light-dark(#2c6e70, #5f9ea0);
  --link: light-dark(#256466, #84c7c9);
  --success: light-dark(#12703f, #4cc38a);
  --danger: light-dark(#b92b26, #f4685e);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text-primary);
  font:
    16px/22px Roboto,
    system-ui,
    sans-serif;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px 24px;
}

main {
  display: grid;
  column-gap: 24px;
  grid-template-columns: minmax(0, 1fr);
}

@media (width > 900px) {
  main {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}

h1 {
  font-size: 30px;
  line-height: 36px;
  font-weight: 300;
}

h2 {
  margin: 24px 0 8px;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 500;
  letter-spacing: 1px;
  text-transform: uppercase;
}

h3 {
  margin: 16px 0 8px;
  font-size: 14px;
  font-weight: 500;
}

h3 .secondary {
  margin-left: 4px;
  font-weight: 400;
}

strong {
  font-weight: 500;
}

ul {
  padding: 0;
  list-style: none;
}

a,
code {
  color: var(--link);
  text-decoration: none;
}

code {
  font-size: 13px;
  overflow-wrap: anywhere;
}

button,
select {
  min-height: 44px;
  padding: 0 12px;
  border-radius: 4px;
  color: var(--text-primary);
  font: inherit;
  font-size: 14px;
}

select {
  width: 100%;
  margin-top: 4px;
  border: 0;
  background: var(--surface-raised);
}

button {
  border: 2px solid var(--border);
  background: none;
  font-weight: 500;
  cursor: pointer;

  &:hover:enabled,
  .actions & {
    border-color: var(--accent);
  }

  &:disabled {
    opacity: 0.4;
    cursor: default;
  }

  &.filled {
    background: var(--accent);
    color: var(--background);
  }

  &.danger {
    border-color: var(--danger);
  }
}

.secondary,
label {
  color: var(--text-secondary);
}

.copyable {
  user-select: all;
}

.panel {
  padding: 16px;
  border-radius: 8px;
  background: var(--surface);
}

.fields {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  font-size: 14px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions {
  margin: 16px 0 12px;
  padding-top: 16px;
  border-top: 1px solid var(--border);

  button {
    flex: 1;
  }
}

.rows {
  padding-block: 4px;

  > * {
    padding: 12px 0;
  }

  > * + * {
    border-top: 1px solid var(--border);
  }

  .secondary {
    display: block;
    font-size: 14px;
  }
}

#result {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 4px;
  font-size: 14px;

  &.success {
    border-color: var(--success);
  }

  &.failure {
    border-color: var(--danger);
  }
}

#inbox {
  &:empty::before {
    display: block;
    padding: 24px 0;
    color: var(--text-secondary);
    text-align: center;
    content: 'Sign-in codes and alert emails arrive here.';
  }

  summary {
    display: block;
    cursor: pointer;
  }

  iframe {
    width: 100%;
    height: 600px;
    margin-top: 12px;
    border: 1px solid var(--border);
    border-radius: 4px;
  }
}

#importable-links {
  margin: 8px 0 16px;
}

#importable-releases {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fill, minmax(96px, 1fr));
  font-size: 13px;
  line-height: 18px;

  img {
    width: 100%;
    aspect-ratio: 1;
    border-radius: 4px;
  }

  span {
    display: block;
  }
}
