export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {
  /** The corner of a speech bubble that points at its author. */
  bubbleTail: 6,
  field: 16,
  card: 20,
  sheet: 28,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 60,
  maxContentWidth: 640,
};

export const durationsMs = {short: 150, medium: 250};
