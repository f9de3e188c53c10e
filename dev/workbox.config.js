module.exports = {
  ...require('../workbox.config'),
  globDirectory: 'dist/web',
  swDest: 'dist/web/sw.js',
};
