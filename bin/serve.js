const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

/** The browser itself then refuses any request to another address. */
const OWN_ADDRESS_ONLY = "default-src 'self' data: blob: 'unsafe-inline'";

/** A path without a file ending is one of the app's screens. */
function fileFor(folder, url) {
  const pathname = path.posix.normalize(url.split('?')[0]).replace('%40', '@');
  const file = path.join(folder, pathname);
  return path.extname(pathname) && file.startsWith(folder + path.sep)
    ? file
    : path.join(folder, 'index.html');
}

/** Serves a browser build to this machine only. Resolves with the server once it listens. */
function serve(folder, port) {
  const server = http.createServer((request, response) => {
    const file = fileFor(folder, request.url);
    const headers = {
      'content-type': CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
      'content-security-policy': OWN_ADDRESS_ONLY,
      'cache-control': 'no-cache',
    };
    fs.readFile(file).then(
      (body) => response.writeHead(200, headers).end(body),
      (error) => response.writeHead(404).end(`Not found (${error.code})`),
    );
  });
  return new Promise((resolve, reject) => {
    server.once('error', reject).listen(port, '127.0.0.1', () => resolve(server));
  });
}

module.exports = { serve };
