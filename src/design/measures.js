export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = { tile: 12, card: 16, round: 999 };
export const TARGET = 44;
export const PAGE_WIDTH = 640;
/** Below this width, seven 44 px days need the whole screen. */
export const NARROW_WIDTH = 370;
export const PRESSED = { opacity: 0.85, transform: [{ scale: 0.98 }] };
export const MOTION_MS = 200;
