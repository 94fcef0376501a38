.app-layer {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  isolation: isolate;
}

/* A phone has no scroll bars, and draws no focus ring around a text field. */
.app-layer * {
  scrollbar-width: none;
}

.app-layer :is(input, textarea) {
  outline: none;
}

.system-layer {
  position: fixed;
  inset: 0;
  pointer-events: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 10px;
  font-size: 12px;
  font-weight: 600;
}

.clock::before {
  content: '9:41';
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 5px;
}

[data-tall='true'] .status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  padding: 0;
  font-size: 16px;
}

[data-tall='true'] .camera-cutout {
  width: 112px;
  height: 32px;
  border-radius: 16px;
  background: var(--scrim);
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--highlight);
}

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 9vh 12px;
  background: linear-gradient(160deg, var(--track), var(--background) 75%);
  pointer-events: auto;
}

.system-screen header {
  margin: 0 auto 16px;
  font-size: 76px;
  font-weight: 600;
}

.app-launcher {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto auto 0;
}

.app-icon {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.05em;
  width: 1em;
  height: 1em;
  border-radius: 0.24em;
  background: var(--background);
  box-shadow: 0 0 0 1px var(--border);
}

.app-icon span {
  width: 0.08em;
  border-radius: 0.04em;
  background: var(--accent);
}

.notification {
  overflow: hidden;
  border-radius: 22px;
  background: var(--control);
}

.notification .notification-content {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 12px;
  width: 100%;
  padding: 14px;
  text-align: left;
}

.notification .app-icon {
  grid-row: span 2;
}

.notification-actions {
  display: flex;
}

.notification .notification-actions button {
  flex: 1;
  height: 46px;
  font-weight: 600;
  box-shadow: -1px -1px var(--border);
}

.share-sheet {
  position: absolute;
  inset: auto 0 0;
  padding: 32px 24px 72px;
  border-radius: 22px 22px 0 0;
  background: var(--track);
  font-size: 17px;
  text-align: center;
  translate: 0 100%;
  animation: show-share-sheet 2.5s;
}

.share-sheet::before {
  content: 'The share sheet opens with “' attr(data-text) '”';
}

@keyframes show-share-sheet {
  10%,
  90% {
    translate: 0;
  }
}
