/* The colours are custom properties, which boardStyle.ts sets from the theme. */

.container {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  min-height: 0;
  font-size: 12px;
  line-height: 16px;
}

.board {
  --header-height: 38px;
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

.body {
  position: relative;
}

.board[aria-busy='true'] .cell {
  opacity: 0.4;
}

.row {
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
  flex-wrap: wrap;
  align-content: flex-start;
  align-items: center;
  gap: 4px 6px;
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
}

.personName,
.heading,
.detail {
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

/* The line at the current time. */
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

.card {
  position: absolute;
  z-index: 1;
  height: 40px;
  margin: 5px 0 0 4px;
  overflow: hidden;
  padding: 4px 5px 4px 6px;
  border-left: 3px solid;
  border-radius: 8px;
  cursor: pointer;
  user-select: none;
}

.card:hover {
  box-shadow: 0 0 0 1px;
}

.card[data-type='activity'] {
  padding: 3px 4px 3px 7px;
  border: 1px dashed;
}

.card[data-status='cancelled'] .heading {
  text-decoration: line-through;
}

.card[data-clash='true'] {
  box-shadow: 0 0 0 1.5px var(--danger);
}

.card[aria-current='true'] {
  box-shadow: 0 0 0 2px var(--link);
}

.card[data-moving='true'] {
  opacity: 0.45;
}

.heading {
  font-weight: 600;
}

.footer {
  display: flex;
  align-items: center;
  gap: 3px;
  height: 16px;
}

.detail {
  flex: 1;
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

/* As high as its drop zones, because a layout shift at the start of a drag cancels the drag. */
.statusBar {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 8px;
  height: 34px;
  margin-bottom: -10px;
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
  line-height: 32px;
  text-align: center;
}

.dropZone[data-hovered='true'] {
  background: var(--selected);
  color: var(--on-selected);
}
