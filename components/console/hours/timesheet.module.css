.scroller {
  overflow-x: auto;
}

.table {
  width: 100%;
  border-spacing: 0;
  color: var(--text);
  font-size: 14px;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.table th,
.table td {
  height: 48px;
  padding: 0 16px;
  background: var(--card);
  text-align: right;
}

.table thead th {
  height: 40px;
  color: var(--muted);
  font-size: 11px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.table :is(tbody, tfoot) :is(th, td) {
  border-top: 1px solid var(--border);
}

.table tr > :first-child {
  position: sticky;
  left: 0;
  max-width: min(220px, 30vw);
  overflow: hidden;
  text-align: left;
}

.table tr > :last-child {
  position: sticky;
  right: 0;
  border-left: 1px solid var(--border);
  font-weight: 700;
}

.table tfoot {
  font-weight: 600;
}

.table .travel {
  color: var(--muted);
  font-size: 13px;
}

.table .day {
  padding: 0;
}

.day button {
  width: 100%;
  min-width: 76px;
  height: 48px;
  padding: 0 16px;
  border: 0;
  outline-offset: -2px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  cursor: pointer;
}

.day button:hover {
  background: var(--field);
}

.day button[data-empty='true'] {
  color: var(--muted);
  font-size: 13px;
}

.day button[data-flagged='true'] {
  background: var(--warning-tint);
  color: var(--warning);
}
