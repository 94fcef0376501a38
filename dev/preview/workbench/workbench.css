.workbench {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: auto;
  background: radial-gradient(at 50% 45%, var(--control), var(--card) 75%);
  font-size: 14px;
}

.workbench > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 14px 24px;
}

.workbench :is(h1, h2, p) {
  margin: 0;
}

.workbench :is(h1, h2) {
  font-size: 17px;
  font-weight: 600;
}

.workbench :is(p, small, legend) {
  color: var(--textSecondary);
  font-size: 13px;
  font-weight: 400;
}

.workbench a {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-left: auto;
  padding: 9px 16px;
  border-radius: 20px;
  background: var(--accent);
  color: var(--background);
  font-weight: 600;
  text-decoration: none;
}

.workbench main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  margin: auto;
  padding: 8px 16px 24px;
}

.framed-phone {
  display: flex;
  align-items: center;
  gap: 24px;
}

.framed-phone:last-child {
  flex-direction: row-reverse;
}

.bezel {
  display: flex;
  padding: 11px;
  border-radius: 62px;
  background: var(--scrim);
  box-shadow:
    0 0 0 2px var(--track),
    0 24px 60px -12px var(--scrim);
}

.bezel iframe {
  border: 0;
  border-radius: 51px;
  background: var(--background);
}

.framed-phone aside {
  display: grid;
  gap: 18px;
  width: 200px;
}

.framed-phone fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.framed-phone legend {
  padding: 0 0 4px;
}

.framed-phone label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 42px;
  border-top: 1px solid var(--border);
  cursor: pointer;
}

.framed-phone input {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, var(--highlight) 8px, transparent 9px) left / 22px no-repeat
    var(--track);
  cursor: inherit;
  transition: background 120ms;
}

.framed-phone input:checked {
  background-color: var(--accent);
  background-position: right;
}

.framed-phone aside :is(select, button) {
  padding: 6px;
  border: 0;
  border-radius: 9px;
  background: var(--track);
  color: inherit;
  font: inherit;
}

.framed-phone aside button {
  padding: 10px;
}
