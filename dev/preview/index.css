@import './fonts.css';

:root { color-scheme: light dark; }

body {
  margin: 0;
  background: light-dark(#d8d3c8, #0c0a08);
  color: light-dark(#23211d, #efe9df);
  font: 13px/1.4 'CommitMono-400Regular', monospace;
}

header { display: flex; align-items: center; gap: 24px; padding: 12px 24px; }
header p { flex: 1; margin: 0; }
h1 { margin: 0; font: 22px 'DepartureMono-Regular'; text-transform: uppercase; }
h2, b { margin: 0; font: 13px 'CommitMono-700Regular'; }

main { display: flex; flex-wrap: wrap; justify-content: center; gap: 24px 32px; padding: 0 16px 16px; }
section { display: flex; gap: 12px; }

iframe { width: 390px; height: clamp(568px, 100vh - 76px, 844px); border: 1px solid light-dark(#948b7e, #413930); }
section:has([name='tablet']:checked) iframe { width: clamp(768px, 100vw - 200px, 1194px); }
section:has([name='background']:checked) iframe { filter: blur(14px) grayscale(1); pointer-events: none; }

form { display: flex; flex-direction: column; gap: 8px; width: 120px; }
label { display: flex; align-items: center; gap: 6px; cursor: pointer; }
input { margin: 0; accent-color: light-dark(#4a3520, #ecd9c0); }
button { padding: 6px 10px; border: 1px solid light-dark(#69625a, #74695c); background: none; color: inherit; font: inherit; cursor: pointer; }
a { color: inherit; }

@media (width < 1130px) {
  section { flex-direction: column; }
  form { flex-flow: row wrap; align-items: center; width: 390px; }
}
