/* The colours are custom properties, which boardStyle.ts sets from the theme. */

.card {
  position: absolute;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 3px;
  margin: 4px 0 0 4px;
  padding: 0 5px;
  border-left: 3px solid;
  border-radius: 6px;
  background: var(--card-fill);
  color: var(--muted);
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}

.card:hover {
  box-shadow: 0 0 0 1px var(--muted);
}

.card[data-type='activity'] {
  padding-left: 7px;
  border: 1px dashed;
  background: var(--card);
}

.card[data-status='cancelled'] .text {
  text-decoration: line-through;
}

.card[aria-current='true'] {
  box-shadow: 0 0 0 2px var(--link);
}

.card[data-moving='true'] {
  opacity: 0.45;
}

.text {
  flex: 1;
  min-width: 0;
}

.text,
.text span {
  overflow: clip;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.heading {
  color: var(--text);
  font-weight: 600;
}

/* In the Day view each part has a line, and the card's position shows its time if room is short. */
.card[data-lanes] {
  container-type: inline-size;
  align-items: flex-start;
  overflow: clip;
  padding-top: 2px;
  line-height: 14px;
}

.card[data-lanes='1'] {
  padding-top: 7px;
  line-height: 18px;
}

.card[data-lanes] .text span {
  display: block;
}

.card[data-lanes]:not([data-lanes='1']) .text .time {
  display: none;
}

/* On a narrow card, who it is for matters more than when. */
@container (max-width: 90px) {
  .card[data-lanes] .text .time {
    display: none;
  }
}

/* The Week view queries the board's width, because a container per card doubles the layout time. */
@container (max-width: 820px) {
  .card:not([data-lanes]) .time {
    display: none;
  }
}

.edge {
  position: absolute;
  inset-block: 0;
  width: min(12px, 20%);
  cursor: ew-resize;
}

.edge:hover {
  background: color-mix(in srgb, var(--accent) 30%, transparent);
}

.edge[data-edge='start'] {
  left: 0;
}

.edge[data-edge='end'] {
  right: 0;
}

.preview {
  display: grid;
  gap: 4px;
  inset: auto;
  width: 260px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  box-shadow: var(--overlay-shadow);
  pointer-events: none;
  /* A pointer that only crosses the board shows nothing. */
  animation: 350ms step-end wait;
}

@keyframes wait {
  from {
    visibility: hidden;
  }
}
