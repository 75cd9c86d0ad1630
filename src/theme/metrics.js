export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};

export const radii = {input: 8, button: 10, card: 14, sheet: 20, round: 999};

export const sizes = {
  touchTarget: 44,
  input: 46,
  button: 50,
  badge: 36,
  icon: 20,
  smallIcon: 16,
};

export const shadows = {
  card: '0px 1px 4px rgba(16, 55, 92, 0.07)',
  floating: '0px 0px 14px rgba(8, 18, 34, 0.14)',
};
