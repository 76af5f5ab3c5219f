.plate {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: stretch;
  box-sizing: border-box;
  padding: 0;
  border: 0 solid;
  background: none;
  text-align: left;
  pointer-events: none;
  user-select: none;
}

button.plate {
  cursor: pointer;
  pointer-events: auto;
  -webkit-tap-highlight-color: transparent;
}

button.plate:active {
  opacity: 0.6;
}

.plate-line,
.plate-lines {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
}

.plate-line {
  white-space: nowrap;
}

.plate-lines {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}
