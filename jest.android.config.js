module.exports = {
  ...require('./jest.config'),
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
};
