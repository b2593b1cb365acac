export const dashboard = {
  subtitle: '{{company}} · {{role}}',
};
