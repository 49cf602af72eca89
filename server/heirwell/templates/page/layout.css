:root {
  color-scheme: light dark;
  --backdrop: linear-gradient(#eef4fc, #dde8f6);
  --glow: #2c68b02e;
  --surface: #ffffff;
  --field: #f2f6fc;
  --text: #0c1a30;
  --secondary-text: #4a5a73;
  --track: #e3ebf5;
  --outline: #7f8da3;
  --accent: #1a4c8a;
  --accent-tint: #1a4c8a1f;
  --success: #166b3c;
  --success-tint: #166b3c1f;
  --danger: #b92b36;
  --danger-tint: #b92b361a;
  --primary-button: linear-gradient(#2c68b0, #1b4a86);
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: linear-gradient(#0b0908, #040303);
    --glow: #cb441347;
    --surface: #141211;
    --field: #0c0b0a;
    --text: #f6f3f0;
    --secondary-text: #aba39c;
    --track: #2a2624;
    --outline: #77706a;
    --accent: #ff9a6e;
    --accent-tint: #ff9a6e29;
    --success: #72dda2;
    --success-tint: #72dda229;
    --danger: #ff8585;
    --danger-tint: #ff858524;
    --primary-button: linear-gradient(#cb4413, #ad330a);
  }
}

* {
  box-sizing: border-box;
}

html {
  min-height: 100%;
  background: radial-gradient(90% 240px at top, var(--glow), transparent), var(--backdrop);
}

body {
  max-width: 552px;
  margin: 0 auto;
  padding: 32px 16px;
  color: var(--text);
  font: 1.0625rem/1.55 -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

header {
  padding: 0 24px 16px;
  color: var(--accent);
  font-size: 1.375rem;
  font-weight: 800;
}

main {
  padding: 28px 24px;
  background: var(--surface);
  border: 1px solid var(--track);
  border-radius: 22px;
}

main > :last-child {
  margin-bottom: 0;
}

footer {
  padding: 16px 24px 0;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

h1 {
  margin: 0 0 16px;
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.25;
  text-wrap: balance;
}

.button {
  display: block;
  width: 100%;
  min-height: 54px;
  padding: 14px 10px;
  background: var(--primary-button);
  border: 0;
  border-radius: 18px;
  color: #ffffff;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.98);
}

.button-tinted {
  background: var(--accent-tint);
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  display: block;
  width: 56px;
  height: 56px;
  margin-bottom: 16px;
  padding: 14px;
  background: var(--accent-tint);
  border-radius: 18px;
  fill: none;
  stroke: var(--accent);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.icon-check {
  background: var(--success-tint);
  stroke: var(--success);
}

h2 {
  margin: 24px 0 4px;
  padding-top: 20px;
  border-top: 1px solid var(--track);
  font-size: 1.1875rem;
  font-weight: 800;
}

.secondary {
  margin: 0 0 16px;
  color: var(--secondary-text);
  font-size: 1rem;
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 1rem;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 54px;
  margin-bottom: 16px;
  padding: 0 16px;
  background: var(--field);
  border: 1px solid var(--outline);
  border-radius: 16px;
  color: inherit;
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
  outline-offset: -1px;
}

.field-error {
  margin: -8px 0 16px;
  color: var(--danger);
  font-size: 1rem;
}

.alert {
  padding: 12px 16px;
  background: var(--danger-tint);
  border-radius: 16px;
  color: var(--danger);
  font-size: 1rem;
  font-weight: 700;
}

.rows {
  margin: 20px 0;
  padding: 4px 16px;
  background: var(--field);
  border-radius: 16px;
}

.rows > div {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
}

.rows > div + div {
  border-top: 1px solid var(--track);
}

.rows dd {
  margin: 0;
  color: var(--accent);
  font-weight: 800;
  white-space: nowrap;
}
