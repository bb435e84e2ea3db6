import IconButton from '../ui/IconButton.js';

/** The button equivalent of pinch and double tap. `zoom` comes from `useZoom`. */
export default function ZoomButton({ zoom: { isZoomed, toggleZoom }, color }) {
  return (
    <IconButton
      icon={isZoomed ? 'contract-outline' : 'expand-outline'}
      label={isZoomed ? 'Zoom out' : 'Zoom in'}
      color={color}
      onPress={toggleZoom}
    />
  );
}
