.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.buttons[data-breakpoint='narrow'] {
  width: 100%;
}

.buttons[data-breakpoint='narrow'] > * {
  flex-grow: 1;
}
