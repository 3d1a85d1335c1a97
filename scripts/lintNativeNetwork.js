// Usage: node scripts/lintNativeNetwork.js DIRECTORY
// Prints each line of native source or build configuration that can reach the network, and fails if there is one.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const REMOTE_ADDRESS = /"(https?|wss?|ftp):\/\/(?!schemas\.android\.com\/)/;

const PATTERNS_BY_EXTENSION = {
  '.swift': [
    REMOTE_ADDRESS,
    /\bimport\s+(\w+\s+)?(Network|CFNetwork|WebKit|SafariServices|CloudKit|MultipeerConnectivity)\b/,
    /\b(NS)?URL(Session|Request|Connection)/,
    /\b(NW(Connection|Listener|Browser)|CFSocket|CFStreamCreatePair|NSUbiquitous|WKWebView)/,
    /\b(socket|getaddrinfo|getStreamsToHost)\(/,
    /\bUIApplication\.shared\.open\(/,
  ],
  '.kt': [
    REMOTE_ADDRESS,
    /\b(javax?\.net|okhttp3|retrofit2|io\.ktor|android\.webkit\.WebView|android\.net\.http)\b/,
    /\b(DownloadManager|(Datagram|Socket)Channel|\w*HttpDataSource|ModuleInstall\w*|RemoteModelManager)\b/,
    /\bIntent\.ACTION_VIEW\b/,
  ],
  '.gradle': [/['"][^'"]*(okhttp|retrofit|ktor|volley|cronet|firebase|play-services)/i],
  '.podspec': [/\.dependency\s+'(?!ExpoModulesCore')/],
  '.xml': [/android\.permission\.INTERNET/],
};

function findViolations(filePath) {
  const patterns = PATTERNS_BY_EXTENSION[path.extname(filePath)];
  if (!patterns) return [];
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) =>
      patterns.some((pattern) => pattern.test(line)) ? [`${filePath}:${index + 1}: ${line.trim()}`] : [],
    );
}

const directory = process.argv[2];
const violations = readdirSync(directory, { recursive: true })
  .filter((relativePath) => !relativePath.split(path.sep).includes('build'))
  .flatMap((relativePath) => findViolations(path.join(directory, relativePath)));

if (violations.length > 0) {
  console.error(['Pixtuck makes no network request:', ...violations].join('\n'));
  process.exitCode = 1;
}
