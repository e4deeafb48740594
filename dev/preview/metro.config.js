const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const connect = require('connect');
const serveStatic = require('serve-static');

const phoneConfig = require('../../metro.config');

const projectRoot = path.resolve(__dirname, '../..');
const STATIC_DIRECTORIES = {
  '/static/fonts': 'src/assets/fonts',
  '/static/portraits': 'server/dev/assets',
  '/static/sql': 'node_modules/sql.js/dist',
  '/static/face_detection': 'node_modules/@mediapipe/face_detection',
  '/static/face_mesh': 'node_modules/@mediapipe/face_mesh',
};

function serveSettings(_request, response) {
  response.setHeader('Content-Type', 'text/javascript');
  response.end(`window.API_PORT = ${Number(process.env.API_PORT ?? 8000)};`);
}

/** On loopback, compressing the 11 MB bundle takes longer than sending it. */
function disableCompression(request, _response, next) {
  delete request.headers['accept-encoding'];
  next();
}

function createMiddleware(metroMiddleware) {
  const app = connect()
    .use(disableCompression)
    .use('/static/settings.js', serveSettings)
    .use(serveStatic(path.join(__dirname, 'public')));
  for (const [route, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(route, serveStatic(path.join(projectRoot, directory)));
  }
  return app.use(metroMiddleware);
}

module.exports = mergeConfig(phoneConfig, {
  projectRoot,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // The renderer is the preview's only alias.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: createMiddleware },
});
