/* The header, the footer, and the arrangement of each page. */

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

main {
  flex: 1;
  padding: clamp(20px, 5vw, 56px) 16px 16px;
  background: linear-gradient(var(--info-tint), transparent 360px) no-repeat;
}

.site-header {
  padding: 0 16px;
  border-bottom: 1px solid var(--divider);
  background: var(--surface);
}

.site-header-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 8px;
  max-width: 60rem;
  min-height: 72px;
  margin: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--touch-target);
  color: inherit;
  font-size: 1.375rem;
  font-weight: 700;
  text-decoration: none;
}

.account-row {
  flex-wrap: wrap-reverse;
  min-height: 0;
}

.account,
.account-name {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.account-name {
  font-size: 0.9375rem;
  line-height: 1.25;
}

.account,
.tabs {
  width: 100%;
}

.tabs {
  display: flex;
}

.tabs a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 52px;
  padding: 6px 12px;
  border-bottom: 3px solid transparent;
  color: var(--secondary-text);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
}

.tabs a:hover {
  color: var(--text);
}

.tabs a[aria-current] {
  border-color: var(--primary);
  color: var(--info);
}

.site-footer {
  padding: 24px 16px;
  color: var(--secondary-text);
  font-size: 0.9375rem;
  text-align: center;
}

.narrow,
.columns {
  max-width: 30rem;
  margin-inline: auto;
}

.medium {
  max-width: 44rem;
  margin-inline: auto;
}

.columns {
  display: grid;
  align-items: center;
  gap: 24px;
}

.introduction {
  padding: 8px 4px;
}

.illustration {
  width: 100%;
  max-width: 300px;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.illustration .sheet {
  fill: var(--surface);
  stroke: var(--outline);
  stroke-width: 2;
}

.illustration .tint {
  fill: var(--info-tint);
}

.illustration .accent {
  fill: var(--primary);
}

.illustration .outline {
  stroke: var(--primary);
  stroke-width: 6;
}

.illustration .lines {
  stroke: var(--divider);
  stroke-width: 7;
}

.illustration .success-tint {
  fill: var(--success-tint);
}

.illustration .success-mark {
  stroke: var(--success);
  stroke-width: 5;
}

.device-list {
  gap: 0;
  padding: 0;
}

.device-list li {
  display: grid;
  align-items: center;
  gap: 14px 20px;
  padding: 20px;
}

.device-list li + li {
  border-top: 1px solid var(--divider);
}

.device {
  display: flex;
  align-items: center;
  gap: 14px;
}

.device .secondary {
  display: block;
  font-size: 1rem;
}

@media (width >= 40em) {
  .account,
  .tabs {
    width: auto;
  }

  .tabs a {
    padding-inline: 20px;
  }

  .device-list li {
    grid-template-columns: 1fr auto;
  }

  .button.fitted {
    width: fit-content;
    padding-inline: 28px;
  }
}

@media (width >= 56em) {
  .columns {
    grid-template-columns: 1fr 28rem;
    gap: 72px;
    max-width: 60rem;
  }

  .introduction {
    order: -1;
  }

  .introduction h2,
  .columns > .stack h1 {
    font-size: 2.25rem;
  }

  .introduction .illustration {
    max-width: 360px;
    margin-bottom: 12px;
  }
}
