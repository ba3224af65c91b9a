const RELEASE_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

function loadConfig(command, variables) {
  jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
  jest.replaceProperty(process, 'env', variables);
  jest.isolateModules(() => jest.requireActual('./app.config'));
}

afterEach(() => jest.restoreAllMocks());

it('accepts a release build with HTTPS URLs', () => {
  expect(() => loadConfig('export:embed', RELEASE_VARIABLES)).not.toThrow();
});

it.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_TERMS_URL', 'https://'],
  ['EXPO_PUBLIC_PRIVACY_URL', ''],
])('rejects a release build whose %s is %p', (name, url) => {
  expect(() => loadConfig('export:embed', { ...RELEASE_VARIABLES, [name]: url })).toThrow(
    `${name} must be an HTTPS URL`,
  );
});

it('accepts an export without variables', () => {
  expect(() => loadConfig('export', {})).not.toThrow();
});
