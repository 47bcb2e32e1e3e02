export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
  cardGap: 12,
};

export const radii = {
  input: 12,
  button: 14,
  card: 16,
  block: 20,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  control: 52,
  touchTarget: 44,
  tile: 40,
  header: 52,
  raisedTabOverhang: 28,
};

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.07)' },
  thumb: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.16)' },
  button: { boxShadow: '0 4px 10px rgba(11, 114, 133, 0.22)' },
  floating: { boxShadow: '0 10px 24px rgba(10, 61, 98, 0.18)' },
  focus: { boxShadow: '0 0 0 3px rgba(21, 170, 191, 0.16)' },
};

export const durationsMs = {
  press: 90,
  toggle: 160,
  sheet: 260,
  progress: 600,
  pulse: 1600,
};
