html {
  color-scheme: dark;
  background: var(--background);
}

.system-layer,
.workbench {
  color: var(--text);
  font:
    15px/1.35 system-ui,
    sans-serif;
}

:is(.system-layer, .workbench) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
