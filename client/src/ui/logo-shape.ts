/** The geometry of the logo, which `LogoMark` and scripts/write-icons.mts draw. */
export const LOGO_SHAPE = {
  size: 48,
  board: { x: 3, y: 6, width: 42, height: 29, rx: 4 },
  easel: { d: 'M24 3v3M15 35l-3 10M33 35l3 10', strokeWidth: 3.5 },
  tick: { d: 'M15.5 21l6 6L33 14.5', strokeWidth: 4 },
};
