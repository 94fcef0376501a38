import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXmlHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { disableHttpCache } from './disableHttpCache';

const URL_TEXT = 'http://127.0.0.1/listen';

const nativeFetch = jest.fn();

function getFetchedHeaders() {
  return Object.fromEntries(nativeFetch.mock.lastCall[1].headers);
}

beforeAll(() => {
  globalThis.XMLHttpRequest = NativeXmlHttpRequest;
  globalThis.fetch = nativeFetch;
  disableHttpCache();
});

test('adds no-store to the headers of an XMLHttpRequest', () => {
  const sendRequest = jest.spyOn(RCTNetworking, 'sendRequest').mockImplementation();
  const request = new globalThis.XMLHttpRequest();
  request.open('GET', URL_TEXT);
  request.setRequestHeader('Authorization', 'Bearer token');

  request.send();

  const [, , , headers] = sendRequest.mock.lastCall;
  expect(headers).toEqual({ authorization: 'Bearer token', 'cache-control': 'no-store' });
});

test('adds no-store to the options of a fetch', () => {
  fetch(URL_TEXT, { method: 'POST', body: '{}', headers: { Authorization: 'Bearer token' } });

  expect(nativeFetch.mock.lastCall).toMatchObject([URL_TEXT, { method: 'POST', body: '{}' }]);
  expect(getFetchedHeaders()).toEqual({
    authorization: 'Bearer token',
    'cache-control': 'no-store',
  });
});

test('keeps the headers of a Request', () => {
  fetch(new Request(URL_TEXT, { headers: { Accept: 'text/plain' } }));

  expect(getFetchedHeaders()).toEqual({ accept: 'text/plain', 'cache-control': 'no-store' });
});
