.content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  min-width: 0;
  padding: 4px 0;
}

/* The browser's default grey has too little contrast on a field. */
.content input::placeholder {
  color: inherit;
  opacity: 0.7;
}
