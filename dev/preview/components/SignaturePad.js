const CANVAS_STYLE = {height: '100%', touchAction: 'none', width: '100%'};

function matchCanvasToLayout(canvas) {
  if (canvas) {
    canvas.width = canvas.clientWidth;
    canvas.height = canvas.clientHeight;
  }
}

/** Stands in for the native pad with a canvas. */
export function SignaturePad({label, penColor, onChange}) {
  const startStroke = ({
    target,
    pointerId,
    nativeEvent: {offsetX, offsetY},
  }) => {
    target.setPointerCapture(pointerId);
    const context = Object.assign(target.getContext('2d'), {
      strokeStyle: penColor,
      lineWidth: 3,
      lineCap: 'round',
      lineJoin: 'round',
    });
    context.beginPath();
    context.moveTo(offsetX, offsetY);
  };
  const extendStroke = ({
    target,
    pointerId,
    nativeEvent: {offsetX, offsetY},
  }) => {
    if (target.hasPointerCapture(pointerId)) {
      target.getContext('2d').lineTo(offsetX, offsetY);
      target.getContext('2d').stroke();
    }
  };
  return (
    <canvas
      ref={matchCanvasToLayout}
      data-testid="signature-pad"
      role="img"
      aria-label={label}
      style={CANVAS_STYLE}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={({target}) => onChange(target.toDataURL().split(',')[1])}
    />
  );
}
