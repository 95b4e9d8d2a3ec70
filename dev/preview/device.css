@import './fonts.css';

html, body, #root { height: 100%; margin: 0; overflow: hidden; }
#root { display: flex; }
#root:empty::before { content: 'Starting Handout…'; margin: auto; color: #69625a; font: 13px monospace; }

/* A phone's focus skips a transparent view. A browser's Tab key needs this to do the same. */
[data-testid='hidden-layer'] { visibility: hidden; }

/* A phone draws no scroll bar at rest, and no outline inside a field. */
* { scrollbar-width: none; }
input { outline: none; }

.system-banner, .system-sheet {
  box-sizing: border-box;
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  background: #2c2c2e;
  color: #fff;
  font: 14px/1.4 system-ui, sans-serif;
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
}

.system-banner { position: fixed; inset: 8px 8px auto; display: grid; pointer-events: none; }
.system-banner a { justify-self: start; color: #7db8ff; pointer-events: auto; }
.system-sheet { width: calc(100% - 16px); max-width: 420px; margin-bottom: 8px; }
.system-sheet a { display: block; padding: 12px 0; color: #7db8ff; overflow-wrap: anywhere; }
.system-sheet button { width: 100%; padding: 12px; border: 0; border-radius: 10px; background: #48484a; color: inherit; font: inherit; }
