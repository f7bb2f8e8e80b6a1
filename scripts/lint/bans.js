const ban = (message, names) => names.split(' ').map((name) => ({ name, message }));

const OFFLINE = 'The app makes no network calls.';
const NOT_ON_PHONES = 'Phones lack this: keep it in a .web.ts file.';
const NOT_IN_HERMES = 'Hermes, the engine on phones, lacks this.';

const NETWORK = ban(OFFLINE, 'fetch XMLHttpRequest WebSocket WebTransport EventSource RTCPeerConnection');
const NETWORK_METHODS = ban(
  OFFLINE,
  'sendBeacon openURL downloadFileAsync downloadAsync uploadAsync createDownloadResumable createDownloadTask createUploadTask',
);
const WEB_ONLY = ban(
  NOT_ON_PHONES,
  'window document navigator location history localStorage sessionStorage indexedDB matchMedia getComputedStyle ' +
    'ResizeObserver IntersectionObserver MutationObserver DOMParser Path2D OffscreenCanvas Worker BroadcastChannel ' +
    'crypto Buffer __dirname',
);

const members = (message, paths) =>
  paths.split(' ').map((path) => {
    const [object, property] = path.split('.');
    return { ...(object && { object }), property, message };
  });

const PHONE_MEMBERS = [
  ...members(NOT_IN_HERMES, '.toSorted Object.groupBy Map.groupBy Array.fromAsync Iterator.from'),
  ...members(
    NOT_IN_HERMES,
    'Intl.Segmenter Intl.PluralRules Intl.RelativeTimeFormat Intl.ListFormat Intl.DisplayNames',
  ),
  ...members('iOS lacks this for numbers.', '.formatToParts'),
  ...members('React Native has only absoluteFill.', 'StyleSheet.absoluteFillObject'),
  ...members('This does nothing on the web: use Dialog.', 'Alert.alert'),
  ...members('This throws on the web.', '.withExclusiveTransactionAsync .measureText .matchFont'),
];

const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';
const PHONE_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
  {
    selector:
      `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object` +
      "[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']",
    message: 'Hermes has no iterator helpers: spread into an array first.',
  },
  {
    selector: "Property[key.name='signDisplay'], Property[key.name='notation'][value.value='compact']",
    message: 'Intl on iOS lacks this.',
  },
];

// An address is how an image, a font or a script would reach the network. XML namespaces are only names.
const ADDRESS = String.raw`/\b(https?|wss?):\u002F\u002F(?!www\.w3\.org)/`;
const NETWORK_SYNTAX = [
  { selector: `Literal[value=${ADDRESS}], TemplateElement[value.raw=${ADDRESS}]`, message: OFFLINE },
];

const NETWORK_PACKAGES = ban(OFFLINE, 'expo/fetch expo-updates expo-web-browser react-native-webview axios');
const SQLITE = ban('Only utils/storage/sqlite/expoConnection.ts opens the database.', 'expo-sqlite');

/** The rules for the app's source. Browsers have what phones lack, but neither may use the network. */
function bans({ onPhones, opensDatabase = false }) {
  const viaGlobal = NETWORK.flatMap(({ name, message }) =>
    ['globalThis', 'global', 'window', 'self'].map((object) => ({ object, property: name, message })),
  );
  const methods = NETWORK_METHODS.map(({ name, message }) => ({ property: name, message }));
  return {
    'no-restricted-globals': ['error', ...NETWORK, ...(onPhones ? WEB_ONLY : [])],
    'no-restricted-properties': ['error', ...viaGlobal, ...methods, ...(onPhones ? PHONE_MEMBERS : [])],
    'no-restricted-syntax': ['error', ...NETWORK_SYNTAX, ...(onPhones ? PHONE_SYNTAX : [])],
    'no-restricted-imports': [
      'error',
      {
        paths: [...NETWORK_PACKAGES, ...(opensDatabase ? [] : SQLITE)],
        patterns: [{ group: ['node:*', 'react-dom', 'react-native-web'], message: NOT_ON_PHONES }],
      },
    ],
  };
}

module.exports = { bans, OFFLINE };
