body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  margin: 16px;
  background: #e9e5dd;
  color: #211c16;
  font:
    13px system-ui,
    sans-serif;
}
iframe {
  position: sticky;
  top: 16px;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #211c16;
  border-radius: 24px;
  background: #211c16;
}

aside {
  flex: 0 1 880px;
  columns: 270px;
  column-gap: 12px;
}

section {
  break-inside: avoid;
  margin-bottom: 12px;
  padding: 10px 12px;
  border-radius: 10px;
  background: #fffdf8;
}

h2 {
  margin: 0 0 4px;
  color: #63574a;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 27px;
}

.row:has(output) {
  flex-wrap: wrap;
  row-gap: 0;
}

.row label {
  flex: none;
}

.row label::first-letter {
  text-transform: uppercase;
}

input,
select,
button {
  box-sizing: border-box;
  font: inherit;
  accent-color: #9a4208;
}

input:not([type='checkbox']),
select {
  width: 140px;
}

input:invalid {
  outline: 2px solid #b9281f;
}

button {
  margin: 4px 6px 2px 0;
}

output {
  max-height: 96px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
