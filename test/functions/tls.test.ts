import {secureUrl} from '../../functions/src/core/tls';

test.each([
  'https://points.example/v1',
  'http://127.0.0.1:4010',
  'http://localhost',
  'http://[::1]',
])('%s may be called', base => {
  expect(secureUrl(`${base}/`, '/issue').href).toBe(`${base}/issue`);
});

test.each([
  'http://points.example',
  'http://localhost.example',
  'http://127.0.0.1@points.example',
])('%s needs TLS', base => {
  expect(() => secureUrl(base, '/issue')).toThrow('must use https');
});
