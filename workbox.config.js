// `skipWaiting` stays off: an open tab still needs the lazy chunks of the release that it loaded.
module.exports = {
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  globIgnores: ['_expo/static/js/{android,ios}/**'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/sw.js',
};
