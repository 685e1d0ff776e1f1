/* The layout that Leaflet needs for outlines and markers. Its own sheet refers to images, which do not bundle. */
.leaflet-container {
  overflow: hidden;
  cursor: grab;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}

.leaflet-pane > svg {
  pointer-events: none;
}

.leaflet-marker-pane {
  z-index: 1;
}

.leaflet-marker-icon {
  cursor: pointer;
}
