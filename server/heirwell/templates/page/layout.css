:root {
  color-scheme: light dark;
  --backdrop: linear-gradient(#eef4fc, #dde8f6);
  --surface: #ffffff;
  --field: #f2f6fc;
  --text: #0c1a30;
  --secondary-text: #4a5a73;
  --accent: #1a4c8a;
  --primary-button: linear-gradient(#2c68b0, #1b4a86);
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: linear-gradient(#0b0908, #040303);
    --surface: #141211;
    --field: #0c0b0a;
    --text: #f6f3f0;
    --secondary-text: #aba39c;
    --accent: #ff9a6e;
    --primary-button: linear-gradient(#cb4413, #ad330a);
  }
}

* {
  box-sizing: border-box;
}

html {
  min-height: 100%;
  background: var(--backdrop);
}

body {
  max-width: 552px;
  margin: 0 auto;
  padding: 32px 16px;
  color: var(--text);
  font: 1.0625rem/1.55 -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: anywhere;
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
}

.button {
  display: block;
  width: 100%;
  min-height: 54px;
  padding: 14px 20px;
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
