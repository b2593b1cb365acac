export const sync = {
  initial: {
    title: 'Getting your company ready',
    message:
      'Your records are being saved on this phone, so that they work without a signal.',
  },
};
