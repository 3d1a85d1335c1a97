const message = 'Pixtuck makes no network request.';

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
];

const NETWORK_METHODS = [
  // expo-file-system
  'downloadFileAsync',
  'createDownloadTask',
  'upload',
  'createUploadTask',
  // Skia's Data.fromURI and Skia.Video, and Image.prefetch, load any address.
  'fromURI',
  'Video',
  'prefetch',
  // These hand an address, and any data in it, to the browser.
  'openURL',
  'sendIntent',
  'sendBeacon',
];

/** A namespace import of these modules is rejected too. */
const NETWORK_EXPORTS_BY_MODULE = {
  '@shopify/react-native-skia': [
    'loadData',
    'useAnimatedImage',
    'useAnimatedImageValue',
    'useData',
    'useFont',
    'useFonts',
    'useImage',
    'useImageAsTexture',
    'useRawData',
    'useSVG',
    'useTypeface',
    'useVideo',
  ],
  'expo-file-system': [
    'DownloadTask',
    'UploadTask',
    'createDownloadResumable',
    'createUploadTask',
    'downloadAsync',
    'uploadAsync',
  ],
  'expo-linking': ['openURL', 'sendIntent'],
  // Both send a GET request for each shared address.
  'expo-sharing': ['useIncomingShare', 'getResolvedSharedPayloadsAsync'],
  'react-native': ['Networking'],
  'react-native-svg': ['SvgUri', 'SvgFromUri', 'fetchText'],
};

const NETWORK_MODULES = [
  'axios',
  'expo/fetch',
  'expo-file-system/legacy',
  'expo-updates',
  'expo-web-browser',
  'react-native-webview',
];

/** Matches a string that starts with a scheme and a host. A bare scheme, as in a placeholder, is allowed. */
const REMOTE_ADDRESS = String.raw`/^(https?|wss?|ftp):\u002F\u002F./`;

exports.networkRules = {
  'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({ property, message })),
  ],
  'no-restricted-imports': [
    'error',
    ...NETWORK_MODULES.map((name) => ({ name, message })),
    ...Object.entries(NETWORK_EXPORTS_BY_MODULE).map(([name, importNames]) => ({
      name,
      importNames,
      message,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: `Property[key.name='uri'] > Literal[value=${REMOTE_ADDRESS}]`, message },
    { selector: `JSXAttribute[name.name=/^(source|src|href)$/] Literal[value=${REMOTE_ADDRESS}]`, message },
  ],
};
