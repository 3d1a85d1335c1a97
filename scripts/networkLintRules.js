const MESSAGE = 'Pixtuck makes no network request.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

exports.networkRules = {
  'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message: MESSAGE }))],
};
