@import './fonts.css';

:root { color-scheme: light dark; }

body {
  margin: 0;
  background: light-dark(#d8d3c8, #0c0a08);
  color: light-dark(#23211d, #efe9df);
  font: 13px/1.4 'CommitMono-400Regular', monospace;
}

header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; padding: 12px 24px; }
header p { flex: 1 1 300px; margin: 0; }
h1 { margin: 0; font: 22px 'DepartureMono-Regular'; text-transform: uppercase; }
h2, b { margin: 0; font: 13px 'CommitMono-700Regular'; }

aside { inset: 52px 24px auto auto; width: 340px; padding: 16px; border: 1px solid light-dark(#948b7e, #413930); background: light-dark(#fdfcf9, #211d18); }
pre { margin: 0; font: inherit; }

/* The devices stay in one row, because the mouse wheel over a device scrolls the app and not this page. */
main { display: flex; justify-content: safe center; gap: 32px; padding: 0 16px 12px; overflow-x: auto; }
section { display: flex; flex: none; border: 1px solid light-dark(#948b7e, #413930); background: light-dark(#e5e0d5, #14110e); }

.screen { position: relative; width: 390px; height: clamp(568px, 100vh - 84px, 844px); overflow: hidden; outline: 1px solid light-dark(#948b7e, #413930); }
iframe { display: block; width: 100%; height: 100%; border: 0; }
section:has([name='tablet']:checked) .screen { width: clamp(768px, 100vw - 730px, 1194px); }

.background-note { position: absolute; inset: 0; display: none; place-content: center; margin: 0; background: #2c2c2e; color: #fff; text-align: center; }
section:has([name='background']:checked) .background-note { display: grid; }

form { display: flex; flex-direction: column; gap: 20px; width: 124px; padding: 16px 12px; }
fieldset { display: flex; flex-direction: column; gap: 8px; margin: 0; padding: 0; border: 0; }
legend { padding: 0 0 8px; color: light-dark(#4f4a44, #998f82); font-size: 12px; letter-spacing: 0.6px; text-transform: uppercase; }
label { display: flex; align-items: center; gap: 6px; cursor: pointer; }
input { margin: 0; accent-color: light-dark(#4a3520, #ecd9c0); }
button { padding: 6px 10px; border: 1px solid light-dark(#69625a, #74695c); background: none; color: inherit; font: inherit; cursor: pointer; }
a { color: inherit; }

@media (width < 1150px) {
  section { flex-direction: column; }
  .screen { height: clamp(480px, 100vh - 290px, 844px); }
  form { width: 366px; gap: 12px; }
  fieldset { flex-flow: row wrap; column-gap: 16px; }
}
