html {
  overflow: hidden;
  background: var(--navigationBackground, transparent);
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  touch-action: pan-x pan-y;
}

/* Keeps the scroll range while a gesture transforms #content. */
#bounds {
  display: flex;
  width: fit-content;
  min-width: 100%;
  min-height: 100%;
}

#content {
  --margin: clamp(12px, 3vw, 24px);

  flex: 1 0 auto;
  padding: var(--margin) var(--margin) var(--bottom-padding);
}

.unselectable, .unselectable * {
  -webkit-user-select: none !important;
  user-select: none !important;
}

#content.image {
  display: flex;
  align-items: center;
  justify-content: center;
  padding-bottom: var(--margin);
}

/* Without pointer events, a long press offers no Save or Share that would bypass the office's rules. */
.image img {
  flex: none;
  background: white;
  box-shadow: 0 0 0 1px var(--border);
  pointer-events: none;
}

#content.text {
  padding: 16px 16px var(--bottom-padding);
  width: 0;
  background: var(--overlayBackground);
  color: var(--text);
  font: calc(14px * var(--font-scale) * var(--zoom)) / 1.55 "Commit Mono", monospace;
  font-variant-ligatures: none;
  overflow-wrap: break-word;
  tab-size: 4;
  white-space: pre-wrap;
}

.text div {
  content-visibility: auto;
  contain-intrinsic-height: auto 300em;
}
