:root {
  color-scheme: light dark;
  --primary: light-dark(#0071ce, #6db8ff);
  --on-primary: light-dark(#ffffff, #06213b);
  --header: light-dark(#0071ce, #12304d);
  --background: light-dark(#f5f7fa, #0e141b);
  --surface: light-dark(#ffffff, #19222d);
  --divider: light-dark(#e5e7eb, #2a3644);
  --outline: light-dark(#838d9b, #6f7d8f);
  --text: light-dark(#1f2937, #edf1f6);
  --secondary-text: light-dark(#5b6472, #a3afbf);
  --info: light-dark(#0062b3, #8cc7ff);
  --info-tint: light-dark(#e3f2fd, #16324d);
  --success: light-dark(#047857, #62d6a4);
  --success-tint: light-dark(#dff5ea, #123528);
  --danger: light-dark(#b91c1c, #ff9b9b);
  --danger-tint: light-dark(#fde8e8, #421c1f);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main {
  padding: 24px max(16px, 50vw - 580px);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  background: var(--header);
  color: white;
}
nav,
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
nav a {
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 12px;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
a {
  color: var(--info);
}
h1 {
  font-size: 28px;
}
h2 {
  font-size: 18px;
}
h3 {
  font-size: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
.column {
  display: grid;
  grid-template-columns: 100%;
  gap: 16px;
}
section {
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
}
article {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}
label {
  display: block;
  margin: 12px 0 4px;
  font-size: 14px;
  font-weight: 600;
}
input,
select,
button {
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  font: inherit;
}
input,
select {
  width: 100%;
  background: var(--surface);
}
button {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
button.secondary,
.badge {
  background: var(--info-tint);
  color: var(--info);
}
button.danger,
.error {
  background: var(--danger-tint);
  color: var(--danger);
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.buttons,
[role="status"] > * {
  margin-top: 16px;
}
.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 12px;
}
.badge {
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
}
.hint,
.empty {
  color: var(--secondary-text);
  font-size: 14px;
}
.success,
.error,
.empty,
blockquote,
pre {
  margin: 12px 0 0;
  padding: 12px 14px;
  border-radius: 12px;
}
.empty,
blockquote,
pre {
  background: var(--background);
  white-space: pre-wrap;
}
pre {
  margin-bottom: 8px;
  font: inherit;
  font-size: 14px;
}
code {
  user-select: all;
}
summary {
  cursor: pointer;
}
summary span {
  display: block;
  margin-left: 16px;
}
iframe {
  width: 100%;
  height: 480px;
  margin-top: 8px;
  border: 0;
}
.pairing-code {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  align-items: center;
  gap: 16px;
}
.pairing-code svg {
  display: block;
  width: 100%;
  height: auto;
  border: 1px solid var(--divider);
  border-radius: 12px;
}
.pairing-code p + p {
  margin-top: 8px;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
}
caption {
  padding-bottom: 4px;
  font-weight: 600;
  text-align: left;
}
th,
td {
  padding: 4px 0;
  border-top: 1px solid var(--divider);
  font-weight: 400;
  text-align: left;
}
td {
  text-align: right;
}
