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

.plate-text {
  min-width: 0;
  pointer-events: none;
}

.plate-text.line {
  white-space: nowrap;
}

.plate-text.cut {
  overflow: hidden;
  text-overflow: ellipsis;
}

.plate-text.cut.lines {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

.plate-text.centered {
  text-align: center;
}

.plate-text.placed {
  position: absolute;
  border: 0 solid;
}

.plate-text.turned {
  writing-mode: vertical-rl;
}
