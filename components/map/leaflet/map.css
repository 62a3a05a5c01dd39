/* Colours come from the theme, through the scene. MarkerFace.tsx draws the same shapes on iOS. */
div.leaflet-container {
  z-index: 0;
  background: var(--ground);
  outline-offset: -2px;
}

.marker {
  position: absolute;
  top: -22px;
  left: -22px;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: inherit;
}

.marker:focus-visible {
  outline: 3px solid var(--focus);
}

.marker:active span {
  opacity: 0.85;
}

.marker span {
  position: relative;
  flex: none;
  min-width: 24px;
  height: 24px;
  border: 2px solid var(--ring);
  border-radius: 99px;
  background: var(--fill);
  box-shadow: 0 1px 5px var(--shadow);
  font: 14px/24px ionicons;
  text-align: center;
}

.marker::before {
  position: absolute;
}

.marker-pin {
  top: -44px;
}

.marker-pin::before {
  content: '';
  top: 27px;
  left: 15px;
  width: 14px;
  height: 14px;
  background: var(--fill);
  transform: scaleX(0.7) rotate(45deg);
}

.marker-approximate::before,
.marker-own::before {
  content: '';
  inset: 0;
  border-radius: 50%;
  background: var(--fill);
  opacity: 0.25;
}

.marker-cluster span {
  min-width: 22px;
  height: 32px;
  padding: 0 5px;
  font:
    700 13px/32px Poppins_700Bold,
    system-ui,
    sans-serif;
  font-synthesis: none;
}

.marker-own::before {
  inset: -8px;
}

.marker-own span {
  min-width: 10px;
  height: 10px;
  border-width: 3px;
}
