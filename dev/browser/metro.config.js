const tsx = require('tsx/cjs/api');

const { createMetroConfig } = require('../createMetroConfig');

// Metro loads this file as CommonJS, and the middleware is an ES module.
const { handlePdfRequest } = tsx.require('./pdfMiddleware', __filename);

const config = createMetroConfig(__dirname);

config.server.enhanceMiddleware = (handleMetroRequest) => (request, response, next) =>
  handlePdfRequest(request, response, (error) =>
    error ? next(error) : handleMetroRequest(request, response, next),
  );

module.exports = config;
