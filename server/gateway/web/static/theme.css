/* The app's typeface and color tokens, and the styles of bare elements. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("inter-400.woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("inter-600.woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url("inter-700.woff2");
}

:root {
  --primary: #0071ce;
  --on-primary: #ffffff;
  --background: #f5f7fa;
  --surface: #ffffff;
  --divider: #e5e7eb;
  --outline: #838d9b;
  --text: #1f2937;
  --secondary-text: #5b6472;
  --info: #0062b3;
  --info-tint: #e3f2fd;
  --success: #047857;
  --success-tint: #dff5ea;
  --warning: #9a4a06;
  --warning-tint: #fef1d6;
  --danger: #b91c1c;
  --danger-tint: #fde8e8;
  --neutral-tint: #eef1f5;
  --radius: 12px;
  --touch-target: 48px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #6db8ff;
    --on-primary: #06213b;
    --background: #0e141b;
    --surface: #19222d;
    --divider: #2a3644;
    --outline: #6f7d8f;
    --text: #edf1f6;
    --secondary-text: #a3afbf;
    --info: #8cc7ff;
    --info-tint: #16324d;
    --success: #62d6a4;
    --success-tint: #123528;
    --warning: #f5c065;
    --warning-tint: #3a2c10;
    --danger: #ff9b9b;
    --danger-tint: #421c1f;
    --neutral-tint: #243040;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2 {
  letter-spacing: -0.015em;
  line-height: 1.22;
  text-wrap: balance;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.375rem;
}

strong {
  font-weight: 600;
}

button,
input {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

[tabindex="-1"]:focus-visible {
  outline: none;
}

.secondary {
  color: var(--secondary-text);
}

.info {
  background: var(--info-tint);
  color: var(--info);
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
