@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter/files/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('inter/files/inter-latin-600-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('inter/files/inter-latin-800-normal.woff2');
}

:root {
  --navy: #0a3d62;
  --primary: #0b7285;
  --primary-dark: #095c6c;
  --primary-bright: #15aabf;
  --primary-tint: #e3f4f7;
  --text: #111827;
  --text-muted: #5b6472;
  --background: #f4f5f7;
  --surface: #fff;
  --border: #e5e7eb;
  --input-border: #cbd2da;
  --danger: #b91c1c;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/22px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 560px;
  margin: 0 auto;
  padding: 16px;
}

h1 {
  margin: 0 0 8px;
  font-size: 22px;
  line-height: 28px;
  font-weight: 800;
}

h2 {
  font-size: 17px;
  line-height: 24px;
  font-weight: 600;
}

a {
  color: var(--primary);
}

label {
  display: block;
  margin: 16px 0 8px;
  font-size: 13px;
  font-weight: 600;
}

input {
  width: 100%;
  height: 52px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  font: inherit;
  font-size: 16px;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 14px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  color: var(--navy);
  font-size: 22px;
  font-weight: 800;
}

.card {
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(17 24 39 / 8%);
}

.notice {
  padding-top: 32px;
  text-align: center;
}

.notice img {
  margin-bottom: 12px;
}

.muted {
  color: var(--text-muted);
}

.field-error {
  margin: 8px 0 0;
  color: var(--danger);
  font-size: 13px;
  font-weight: 600;
}

.button {
  display: block;
  width: 100%;
  margin-top: 16px;
  padding: 15px;
  border: 0;
  border-radius: 14px;
  background: linear-gradient(90deg, var(--primary), var(--primary-dark));
  color: var(--surface);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.outline {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--primary);
}

.button.danger {
  background: var(--danger);
}
