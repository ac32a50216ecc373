/* The colours are custom properties, which boardStyle.ts sets from the theme. */

.container {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  min-height: 0;
  font-size: 12px;
  line-height: 16px;
}

.container[data-moving='true'] * {
  cursor: grabbing;
}

.board {
  --header-height: 32px;
  box-sizing: border-box;
  min-height: 0;
  overflow: auto;
  scroll-padding: var(--header-height) 0 0 var(--person-width);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
}

.board * {
  box-sizing: border-box;
}

.board:focus-visible,
.board :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.header,
.row {
  display: grid;
  grid-template-columns: var(--person-width) var(--columns);
  width: 100%;
  min-width: var(--min-width);
}

.header {
  position: sticky;
  top: 0;
  z-index: 5;
  height: var(--header-height);
  border-bottom: 1px solid var(--border);
}

.columnTitle {
  display: flex;
  align-items: center;
  overflow: hidden;
  padding-left: 7px;
  border-left: 1px solid var(--border);
  background: var(--card);
  color: var(--muted);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.3px;
  text-transform: uppercase;
}

.columnTitle:first-child {
  position: sticky;
  left: 0;
  padding-left: 10px;
  border-left: 0;
  box-shadow: 1px 0 var(--border);
}

.columnTitle[aria-current='true'] {
  background: var(--selected);
  color: var(--on-selected);
}

.closure {
  overflow: hidden;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
  text-overflow: ellipsis;
  text-transform: inherit;
  white-space: nowrap;
  cursor: pointer;
}

.body {
  container-type: inline-size;
  position: relative;
}

.board[aria-busy='true'] .cell {
  opacity: 0.4;
}

/* Without containment, the browser stacks every card against the sticky header of every row. */
.row {
  contain: layout;
  position: absolute;
}

.row:not(:last-child) {
  border-bottom: 1px solid var(--border);
}

.person {
  position: sticky;
  left: 0;
  z-index: 4;
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 9px 4px 0 10px;
  background: var(--card);
  box-shadow: 1px 0 var(--border);
  color: var(--muted);
}

.personName {
  width: 100%;
  color: var(--text);
  font-size: 13px;
  font-weight: 600;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cell {
  position: relative;
  box-shadow: inset 1px 0 var(--border);
}

.cell[data-shaded='true'] {
  background: var(--field);
}

.cell[data-closed='true'],
.hatching {
  /* Tiled, because Firefox without a GPU drops most stripes of a repeating gradient. */
  background-image: linear-gradient(
    135deg,
    var(--hatch) 16%,
    transparent 16% 50%,
    var(--hatch) 50% 66%,
    transparent 66%
  );
  background-size: 12px 12px;
}

.hatching {
  position: absolute;
  inset-block: 0;
}

.board[data-view='week'] .hatching[data-whole-day='false'] {
  height: 27px;
}

/* The line at the current time. Cards are above it. */
.board[data-view='day'] .cell[data-current='true']::before {
  content: '';
  position: absolute;
  inset: 0 auto -1px var(--current-offset);
  width: 2px;
  background: var(--accent);
}

.slot {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  padding-bottom: 3px;
  color: var(--link);
  font-size: 16px;
  cursor: pointer;
}

.slot:is(:hover, :focus-visible, [aria-current='true']) {
  background: color-mix(in srgb, var(--accent) 10%, transparent);
}

.slot:is(:hover, :focus-visible, [aria-current='true'])::after {
  content: '+';
}

/* Above the slot, which would otherwise take its clicks. */
.absence {
  position: absolute;
  z-index: 1;
  overflow: hidden;
  padding: 0 6px;
  color: var(--muted);
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;
}

.cell[data-narrow='true'] .absence {
  padding: 0;
}

.absence:hover {
  color: var(--link);
}

.board[data-view='week'] .absence {
  position: relative;
  top: 3px;
  margin-left: 4px;
  line-height: 24px;
}

.board[data-view='day'] .absence {
  bottom: 0;
}

.dropMarker {
  position: absolute;
  inset-block: 2px;
  z-index: 2;
  display: flex;
  align-items: flex-end;
  margin-left: 4px;
  padding: 0 5px;
  border: 2px solid;
  border-radius: 8px;
  background: color-mix(in srgb, currentColor 8%, transparent);
  color: var(--link);
  font-weight: 600;
  white-space: nowrap;
  pointer-events: none;
}

.dropMarker[data-clash='true'] {
  color: var(--danger);
}

/* As high as its drop zones, so that nothing moves when a drag starts. */
.statusBar {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 8px;
  height: 28px;
  margin-bottom: -8px;
}

.status {
  flex: 1;
  color: var(--muted);
}

.dropZone {
  flex: 0 1 220px;
  border: 1px dashed;
  border-radius: 8px;
  color: var(--link);
  font-weight: 600;
  line-height: 26px;
  text-align: center;
}

.dropZone[data-hovered='true'] {
  background: var(--selected);
  color: var(--on-selected);
}
