/* Cards, buttons, fields and banners. */

.stack,
.card,
.card-footer {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.card {
  padding: clamp(20px, 5vw, 36px);
  border: 1px solid var(--divider);
  border-radius: var(--radius);
  background: var(--surface);
  box-shadow: 0 8px 28px rgb(6 33 59 / 6%);
}

.card.centered {
  align-items: center;
  text-align: center;
  text-wrap: balance;
}

.card-footer {
  align-self: stretch;
  gap: 12px;
  margin-top: 4px;
  padding-top: 20px;
  border-top: 1px solid var(--divider);
}

.panel {
  padding: 14px 16px;
  border-radius: var(--radius);
  background: var(--neutral-tint);
}

.icon {
  flex: none;
  width: 1.35em;
  height: 1.35em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.emblem {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  font-size: 21px;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: var(--radius);
  text-align: start;
}

.button,
.text-button,
.pill {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--touch-target);
  border: 1px solid transparent;
  border-radius: var(--radius);
  font-weight: 600;
  line-height: 1.3;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button {
  width: 100%;
  min-height: 52px;
  padding: 10px 20px;
  background: var(--primary);
  color: var(--on-primary);
}

.button.tonal {
  background: var(--info-tint);
  color: var(--info);
}

.button.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.button.destructive {
  background: var(--danger);
  color: var(--on-primary);
}

.button:hover {
  box-shadow: inset 0 0 0 100px rgb(0 0 0 / 5%);
}

.text-button {
  flex: none;
  padding: 0 12px;
  background: none;
  color: var(--info);
}

.text-button:hover,
.pill:hover {
  background: var(--info-tint);
}

:is(.button, .text-button, .pill):active,
form[aria-busy="true"] .button {
  opacity: 0.7;
}

.pill {
  gap: 6px;
  padding: 0 clamp(10px, 3vw, 16px);
  border-color: var(--divider);
  border-radius: 999px;
  color: var(--text);
  font-size: 0.9375rem;
}

.field label {
  display: block;
  margin-bottom: 6px;
  font-weight: 600;
}

.field-control {
  display: flex;
  align-items: center;
  border: 1px solid var(--outline);
  border-radius: var(--radius);
}

.field-control input {
  flex: 1;
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 0;
  border-radius: inherit;
  outline: none;
  background: none;
}

.field-control:has(input:focus) {
  outline: 3px solid var(--primary);
  outline-offset: -1px;
}

.field-control:has([aria-invalid]) {
  border-color: var(--danger);
  outline-color: var(--danger) !important;
}

.field-control .text-button {
  margin-right: 2px;
}

.field-control .code-input {
  min-height: 64px;
  font-size: 1.875rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

.field-hint,
.field-error {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  color: var(--secondary-text);
  font-size: 1rem;
}

.field-error {
  color: var(--danger);
}

.steps {
  display: grid;
  gap: 14px;
  padding: 0;
  counter-reset: step;
}

.steps li {
  display: flex;
  align-items: baseline;
  gap: 12px;
}

.steps li::before {
  flex: none;
  width: 2em;
  border-radius: 50%;
  background: var(--info-tint);
  color: var(--info);
  font-weight: 700;
  line-height: 2;
  text-align: center;
  content: counter(step);
  counter-increment: step;
}
