@font-face {
  font-family: 'DM Sans';
  font-display: swap;
  src: url('fonts/DMSans-Regular.woff');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/DMSans-Bold.woff');
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Fraunces-SemiBold.woff');
}
@font-face {
  font-family: Caveat;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Caveat-SemiBold.woff');
}

:root {
  --background: #eeecff;
  --surface: #fffefb;
  --text: #17151d;
  --text-secondary: #46414f;
  --outline: #17151d;
  --divider: #a9a4b5;
  --accent: #c8f43d;
  --on-accent: #17151d;
  --brand: #5b3ccb;
  --success: #166b41;
  --danger: #b3261e;
  --tint-violet: #bfa7ff;
  --tint-indigo: #d8d5ff;
  --tint-yellow: #fff0a8;
  --tint-green: #d9ffc5;
  --tint-orange: #ffc8ae;
  --tint-blue: #bceaf4;
  --border: 1.5px solid var(--outline);
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #15131c;
    --surface: #211e2b;
    --text: #f8f6fc;
    --text-secondary: #c6c0d0;
    --outline: #dad5e6;
    --divider: #5d5869;
    --brand: #a891ff;
    --success: #34d399;
    --danger: #f87171;
    --tint-violet: #54418a;
    --tint-indigo: #393452;
    --tint-yellow: #51482a;
    --tint-green: #294738;
    --tint-orange: #593b36;
    --tint-blue: #294650;
  }
}

/* Layout */
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 20px 20px 40px;
  background: var(--background);
  color: var(--text);
  font-family: 'DM Sans', system-ui, sans-serif;
  line-height: 1.375;
  overflow-wrap: anywhere;
}
.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 28px;
}
.wordmark {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
}
.wordmark img {
  width: 36px;
  height: 36px;
  transform: rotate(-4deg);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.centered {
  text-align: center;
}

/* Text */
h1 {
  font-size: 2rem;
  line-height: 1.19;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: var(--brand);
  font-weight: 700;
}
:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}
.eyebrow,
.badge {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.eyebrow,
.secondary {
  color: var(--text-secondary);
}
.secondary {
  font-size: 0.875rem;
}
.amount {
  font-family: Fraunces, Georgia, serif;
  font-size: 2.75rem;
  font-weight: 600;
  line-height: 1.15;
}
.handwriting {
  font-family: Caveat, 'DM Sans', system-ui, sans-serif;
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 1.1;
}

/* Paper */
.card {
  position: relative;
  padding: 20px;
  border: var(--border);
  border-radius: 22px;
  background: var(--surface);
}
.card.taped {
  margin-top: 10px;
  padding-top: 28px;
  border-radius: 28px;
}
.card.taped::before {
  content: '';
  position: absolute;
  top: -11px;
  left: calc(50% - 34px);
  width: 68px;
  height: 20px;
  border: var(--border);
  background: var(--tint-violet);
  transform: rotate(3deg);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 0;
}
.row + .row {
  border-top: 1.5px dashed var(--divider);
}
.row > :last-child:not(:first-child) {
  flex: none;
  max-width: 60%;
  text-align: end;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border: var(--border);
  border-radius: 999px;
  background: var(--surface);
  white-space: nowrap;
}
.notice {
  padding: 12px 16px;
  border: var(--border);
  border-radius: 16px;
  background: var(--tint-yellow);
}
.notice a {
  color: inherit;
}

/* Forms */
.button,
.field input,
.field select,
.field textarea {
  width: 100%;
  min-height: 56px;
  padding: 8px 16px;
  border: var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  transform: scale(0.98);
  opacity: 0.85;
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button.danger {
  color: var(--danger);
}
.button.compact {
  width: auto;
  min-height: 44px;
  border-radius: 14px;
  font-size: 0.875rem;
}
.field {
  display: grid;
  gap: 6px;
  font-weight: 700;
}
.field input,
.field select,
.field textarea,
.field .secondary {
  font-weight: 400;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

/* Backgrounds for a card, badge or notice */
.tint-violet {
  background: var(--tint-violet);
}
.tint-indigo {
  background: var(--tint-indigo);
}
.tint-yellow {
  background: var(--tint-yellow);
}
.tint-green {
  background: var(--tint-green);
}
.tint-orange {
  background: var(--tint-orange);
}
.tint-blue {
  background: var(--tint-blue);
}
