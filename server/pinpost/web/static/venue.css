main {
  text-wrap: pretty;
}
.message,
.handwriting {
  text-wrap: balance;
}
.icon {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: var(--border);
  border-radius: 14px;
  transform: rotate(-3deg);
}
.venue-stamp {
  flex: none;
  padding: 5px;
  border: 1.5px dashed var(--outline);
  border-radius: 4px;
  background: var(--surface);
  transform: rotate(4deg);
}
.venue-stamp > span {
  display: grid;
  place-items: center;
  width: 48px;
  height: 60px;
  border: var(--border);
}
.venue-stamp .icon {
  width: 28px;
  height: 28px;
}
.code {
  display: inline-block;
  font-weight: 700;
  letter-spacing: 0.08em;
}
.code-chip {
  padding: 6px 12px;
  border: var(--border);
  border-radius: 14px;
  background: var(--surface);
}

/* Tabs */
.tabs {
  display: flex;
  padding: 3px;
  border: var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.tabs a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  border-radius: 12px;
  color: var(--text);
  font-size: 0.9375rem;
  text-decoration: none;
}
.tabs a[aria-current='page'] {
  background: var(--text);
  color: var(--surface);
}
.tabs a:active,
a.row:active {
  opacity: 0.7;
}

/* Ticket */
.ticket {
  /* Visible on the light and the dark tints. */
  --divider: #9590a1;
}
.ticket-head,
.ticket-foot {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
}
.ticket-foot {
  flex-wrap: wrap;
}
.ticket-head p {
  flex: 1;
  container-type: inline-size;
}
.ticket-head :is(.eyebrow, .amount, .handwriting) {
  display: block;
}
.ticket-head .handwriting {
  margin-bottom: 4px;
}
/* Small enough for a five-figure amount to stay on one line beside the stamp. */
.ticket-head .amount {
  font-size: min(2.75rem, 17cqi);
  white-space: nowrap;
}
.ticket hr {
  position: relative;
  margin: 20px 0;
  overflow: visible;
  border: 0;
  border-top: 1.5px dashed var(--divider);
}
.ticket hr::before,
.ticket hr::after {
  content: '';
  position: absolute;
  top: -12px;
  width: 11px;
  height: 20px;
  border: var(--border);
  border-left: 0;
  border-radius: 0 12px 12px 0;
  background: var(--background);
}
.ticket hr::before {
  left: -22px;
}
.ticket hr::after {
  right: -22px;
  transform: scaleX(-1);
}
.ticket dl {
  margin-block: -12px;
}
.ticket dd {
  font-weight: 700;
}
.ticket .field + .notice {
  margin-top: 12px;
}

/* Inputs */
.field .code-input {
  padding-inline: 8px;
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-align: center;
  text-transform: uppercase;
}
.field .amount-input,
.list-amount {
  font-family: Fraunces, Georgia, serif;
  font-weight: 600;
}
.field .amount-input {
  font-size: 1.75rem;
}

/* Lists and messages */
.card.list {
  padding: 4px 16px;
}
.list .row {
  color: inherit;
  font-weight: 400;
  text-decoration: none;
}
.list-amount {
  font-size: 1.125rem;
}
.card.hint {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
}
.list p,
.hint p {
  display: grid;
  flex: 1;
}
.card.taped.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 36px 28px;
  text-align: center;
  transform: rotate(-0.6deg);
}
.message h2 {
  margin-top: 12px;
}
@media (max-width: 350px) {
  .code-chip {
    padding-inline: 8px;
    font-size: 0.875rem;
    letter-spacing: 0.02em;
  }
  .list .icon-tile {
    display: none;
  }
}
