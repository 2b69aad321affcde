/* The sandbox page, in the app's colours and type. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../../assets/fonts/inter-400.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../../assets/fonts/inter-600.ttf');
}
:root {
  color-scheme: light dark;
  --page: light-dark(#f8faff, #0d0f14);
  --surface: light-dark(#fff, #161a24);
  --wash: light-dark(#0d1f3c0d, #ffffff14);
  --text: light-dark(#0d0f14, #f0f4ff);
  --muted: light-dark(#586170, #9aa4b7);
  --border: light-dark(#e2e8f0, #232b3d);
  --field: light-dark(#c3ccda, #39445c);
  --primary: light-dark(#004bde, #7aa7ff);
  --tint: light-dark(#0057ff1a, #3d7fff1a);
  --danger: light-dark(#b81d14, #ff8a82);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1280px;
  margin: auto;
  padding: 20px 16px 40px;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}
h1 {
  font-size: 22px;
}
h2 {
  margin: 20px 4px 8px;
  color: var(--muted);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h3 {
  font-size: 15px;
}
a {
  color: var(--primary);
}
header,
.row,
.list > label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0 20px;
}
@media (min-width: 900px) {
  main {
    grid-template-columns: minmax(0, 1fr) 380px;
  }
}
#phones {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  align-items: start;
  gap: 16px;
  margin-bottom: 16px;
}
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.card.list {
  gap: 0;
  padding-block: 4px;
}
.list > label {
  min-height: 56px;
}
.list > * + * {
  border-top: 1px solid var(--border);
}
.list > article {
  padding-block: 12px;
  overflow-wrap: anywhere;
}
.letter {
  margin-top: 8px;
  font-size: 13px;
  white-space: pre-wrap;
}
.muted,
.dial label,
#add label,
[data-empty]:empty::before {
  color: var(--muted);
  font-size: 13px;
}
[data-empty]:empty::before {
  content: attr(data-empty);
  padding-block: 12px;
  text-align: center;
}
.problem {
  color: var(--danger);
  font-size: 13px;
}
.problem:empty {
  display: none;
}
.banner {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #ff3b301a;
  color: var(--danger);
}
input,
select,
button,
.button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--field);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 15px;
}
input {
  width: 100%;
  min-width: 0;
}
::placeholder {
  color: var(--muted);
}
button,
.button {
  flex: none;
  align-content: center;
  border: 0;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.6;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
.tinted {
  background: var(--tint);
  color: var(--primary);
}
.plain {
  margin: -8px -10px;
  color: var(--muted);
  font-size: 13px;
}
.go {
  background: #00825f;
  color: #fff;
}
.stop {
  background: #d92d20;
  color: #fff;
}
[role='switch'] {
  flex: none;
  width: 44px;
  min-height: 26px;
  padding: 0;
  border: 0;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, #fff 10px, transparent 11px) left / 26px no-repeat var(--field);
  cursor: pointer;
}
[role='switch']:checked {
  background-color: #2563eb;
  background-position: right;
}

/* A phone's screen is dark in both schemes, as the app's call screens are. */
.screen {
  align-content: center;
  min-height: 96px;
  padding: 12px;
  border-radius: 12px;
  background: #0d0f14;
  color: #9aa4b7;
  font-size: 13px;
  text-align: center;
}
.phase {
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.remote {
  color: #f0f4ff;
  font-size: 24px;
}
.phone:not([data-phase='idle']) .phase {
  color: #00e5a8;
}
.dial {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 8px;
}
.dial button {
  padding-inline: 24px;
}
.keypad {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.keypad button {
  background: var(--wash);
  font-size: 20px;
  font-weight: 400;
}
.actions button {
  display: none;
  flex: 1;
}
[data-phase='ringing'] :is(.answer, .reject),
:is([data-phase='calling'], [data-phase='talking'], [data-phase='voicemail']) .hang-up {
  display: block;
}
[data-phase='idle'] .actions,
.phone:not([data-phase='idle']) .dial {
  display: none;
}
[data-phase='ringing'] {
  border-color: #00c896;
  animation: ring 1.2s infinite;
}
@keyframes ring {
  from {
    box-shadow: 0 0 0 0 #00c89699;
  }
  to {
    box-shadow: 0 0 0 10px #00c89600;
  }
}
@media (prefers-reduced-motion) {
  [data-phase='ringing'] {
    animation: none;
  }
}
.texts {
  display: grid;
  gap: 6px;
  max-height: 220px;
  overflow-y: auto;
}
.texts p {
  justify-self: start;
  max-width: 88%;
  padding: 8px 12px;
  border-radius: 14px;
  background: var(--wash);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.texts .sent {
  justify-self: end;
  background: var(--tint);
}
.texts small {
  display: block;
  color: var(--muted);
  font-size: 11px;
}
