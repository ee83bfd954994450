.rota-day {
  position: relative;
  flex: 1;
  min-width: 0;
  padding: 0 0.5px;
  border: 0;
  background: none;
  cursor: pointer;
  outline-offset: -2px;
}

.rota-day:active {
  opacity: 0.5;
}

.rota-day > span:first-child {
  display: block;
  white-space: pre;
}
