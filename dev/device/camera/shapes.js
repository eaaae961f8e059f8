// Scenes are drawn in this coordinate system and scaled to the canvas.
export const SCENE_WIDTH = 600;
export const SCENE_HEIGHT = 800;

export const fillRectangle = (context, color, [x, y, width, height], radius = 0) => {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius);
    context.fill();
};

export const fillEllipse = (context, color, [centerX, centerY, radiusX, radiusY]) => {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(centerX, centerY, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
};

export const fillPath = (context, color, svgPath) => {
    context.fillStyle = color;
    context.fill(new Path2D(svgPath));
};

export const fillLabel = (context, color, text, [centerX, centerY, fontSize, maxWidth]) => {
    context.fillStyle = color;
    context.font = `${fontSize}px Poppins-SemiBold, sans-serif`;
    context.textAlign = "center";
    context.textBaseline = "middle";
    context.fillText(text, centerX, centerY, maxWidth);
};
