.invite-heading h1 {
  margin-top: 4px;
  font-size: clamp(1.5rem, 8vw, 2rem);
  text-wrap: balance;
}

/* A sealed envelope keeps its light colours in dark mode, as a card does in the app. */
.envelope {
  width: 100%;
  max-height: 36vh;
  min-height: 150px;
  fill: none;
  stroke: #17151d;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.sealed .paper {
  fill: #fff0a8;
}
.sealed .flap {
  fill: #ffe680;
}
.sealed .seal {
  fill: #bfa7ff;
}
.empty {
  max-height: 24vh;
  stroke: var(--outline);
}
.empty .paper,
.empty .seal {
  fill: var(--surface);
}
.empty .flap {
  fill: var(--tint-indigo);
}
@media (prefers-reduced-motion: no-preference) {
  .sealed {
    animation: slide-in 600ms cubic-bezier(0.2, 1.3, 0.5, 1);
  }
}
@keyframes slide-in {
  from {
    opacity: 0;
    transform: translateY(-20px) rotate(5deg) scale(0.92);
  }
}

.steps {
  display: grid;
  gap: 12px;
  padding: 0;
  counter-reset: step;
}
.steps li {
  display: flex;
  align-items: baseline;
  gap: 12px;
}
.steps li::before {
  counter-increment: step;
  content: counter(step);
  flex: none;
  width: 28px;
  border: var(--border);
  border-radius: 10px;
  background: var(--tint-indigo);
  font-weight: 700;
  line-height: 28px;
  text-align: center;
  transform: rotate(-3deg);
}
.store-links {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 12px;
}
