/* The "Link a phone" page. */

#pairing {
  align-items: start;
}

/* The SVG is black on white in both themes, and includes the four-module margin. */
.qr-code {
  width: min(100%, 300px);
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: var(--radius);
}

.qr-code svg {
  display: block;
  width: 100%;
  height: auto;
  shape-rendering: crispEdges;
  forced-color-adjust: none;
}

.countdown {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  padding: 6px 16px;
  border-radius: 999px;
  background: var(--info-tint);
  color: var(--info);
  font-variant-numeric: tabular-nums;
}

#payload {
  padding: 10px 12px;
  border-radius: var(--radius);
  background: var(--neutral-tint);
  font-size: 0.9375rem;
  word-break: break-all;
  user-select: all;
}

#copy-result:empty {
  margin-top: -12px;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.button-row > * {
  flex: auto;
  width: auto;
}

.outcome {
  padding-block: 48px;
}

.outcome form {
  align-self: stretch;
}

.outcome .emblem {
  width: 88px;
  height: 88px;
  font-size: 34px;
}
