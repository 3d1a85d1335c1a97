/* The page frame, and the preview's own DOM: sample gallery, badge and dev panel. */

html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  background: #0a0a0a;
}
#root {
  display: flex;
}

.sample-gallery,
.preview-badge,
.dev-panel {
  color: #fff;
  font:
    15px/20px Inter_500Medium,
    system-ui,
    sans-serif;
}

.sample-gallery {
  inset: auto 0 0;
  width: 100%;
  max-width: 560px;
  height: 100%;
  max-height: calc(100% - env(safe-area-inset-top) - 12px);
  margin: 0 auto;
  padding: 0 0 env(safe-area-inset-bottom);
  border: 0;
  border-radius: 20px 20px 0 0;
  outline: 0;
  background: #1c1c1c;
}
.sample-gallery::backdrop {
  background: rgb(0 0 0 / 60%);
}
.sample-gallery header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  padding: 8px 4px;
  background: inherit;
  text-align: center;
}
.sample-gallery header strong {
  display: block;
  font:
    17px/22px Inter_700Bold,
    system-ui,
    sans-serif;
}
.sample-gallery header small {
  font-size: 12px;
  color: rgb(255 255 255 / 60%);
}
.sample-gallery header button {
  justify-self: start;
  min-height: 44px;
  padding: 0 12px;
  font-size: 16px;
  color: #38bdf8;
}
.sample-gallery header button:last-child {
  justify-self: end;
}
.sample-gallery header button:disabled {
  color: rgb(255 255 255 / 30%);
}

.sample-grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 2px;
}
.sample-grid button {
  position: relative;
  aspect-ratio: 1;
}
.sample-grid img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.sample-grid button:active img,
.sample-grid [aria-pressed='true'] img {
  opacity: 0.6;
}
.sample-format {
  position: absolute;
  bottom: 6px;
  left: 6px;
  padding: 0 6px;
  border-radius: 6px;
  background: rgb(0 0 0 / 60%);
  font-size: 10px;
  line-height: 18px;
  text-transform: uppercase;
}
.sample-grid [aria-pressed='true']::after {
  content: attr(data-selection-number);
  position: absolute;
  top: 6px;
  right: 6px;
  width: 26px;
  border: 2px solid #fff;
  border-radius: 13px;
  background: #0ea5e9;
  color: #0a0a0a;
  font-size: 13px;
  line-height: 22px;
}

.preview-badge {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  padding: 0 10px;
  border-radius: 0 0 8px 8px;
  background: #fbbf24;
  color: #0a0a0a;
  font-size: 10px;
  line-height: 15px;
  white-space: nowrap;
  pointer-events: none;
}

.dev-panel {
  position: fixed;
  top: 0;
  right: 0;
  z-index: 10000;
  font-size: 13px;
}
.dev-panel[open] {
  width: 250px;
  max-height: 80%;
  overflow-y: auto;
  padding-bottom: 12px;
  border-radius: 0 0 0 14px;
  background: #2a2a2a;
  box-shadow: 0 8px 32px #000;
}
.dev-panel summary {
  padding: 0 10px;
  color: rgb(255 255 255 / 55%);
  font-size: 10px;
  line-height: 16px;
  text-align: right;
  cursor: pointer;
}
.dev-panel :is(label, a, li) {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 6px 14px;
  overflow-wrap: anywhere;
}
.dev-panel a {
  color: #38bdf8;
}
.dev-panel h2 {
  padding: 10px 14px 2px;
  color: rgb(255 255 255 / 55%);
  font-size: 11px;
  text-transform: uppercase;
}
