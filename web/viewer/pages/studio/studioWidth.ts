export const MAX_STUDIO_WIDTH = 1200;
