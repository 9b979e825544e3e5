/*
 * React Native's Networking and WebSocket modules. What is sent to `backendUrl` goes to `url`, and
 * with no `url` is never answered.
 */
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import WebSocket from 'ws';
import {readAppFile} from '../../support/native.js';

const BACKEND = new URL(JSON.parse(readAppFile('app.json')).backendUrl);

export const createNetwork = ({platform, url, emit}) => {
  const sockets = new Map();
  const agent = new http.Agent();
  let lastRequestId = 0;

  const addressOf = address => {
    const {host, pathname, search} = new URL(address);
    if (host !== BACKEND.host) throw new Error(`The app asked for ${address}, not its backend`);
    return url + pathname.slice(BACKEND.pathname.replace(/\/$/, '').length) + search;
  };

  // Not fetch, which needs WebAssembly and so fails under --jitless.
  const send = (id, {method, address, headers, data, responseType}) => {
    const answer = new Promise((resolve, reject) =>
      http
        .request(addressOf(address), {method, headers, agent}, resolve)
        .on('error', reject)
        .end(data.string),
    );
    network.waiting++;
    answer
      .then(async response => {
        const body = (await buffer(response)).toString(responseType === 'text' ? 'utf8' : 'base64');
        emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, address]);
        emit('didReceiveNetworkData', [id, body]);
        emit('didCompleteNetworkResponse', [id, null, false]);
      })
      .catch(error => emit('didCompleteNetworkResponse', [id, error.message, false]))
      .finally(() => network.waiting--);
  };

  const sendRequest = {
    android: (method, address, id, headers, data, responseType) =>
      send(id, {method, address, headers: Object.fromEntries(headers), data, responseType}),
    ios: (request, onId) => {
      onId(++lastRequestId);
      send(lastRequestId, {...request, address: request.url});
    },
  }[platform];

  const connect = (address, _protocols, _options, id) => {
    const socket = new WebSocket(addressOf(address))
      .on('open', () => emit('websocketOpen', {id, protocol: ''}))
      .on('message', data => {
        emit('websocketMessage', {id, type: 'binary', data: data.toString('base64')});
        network.packets++;
      })
      .on('error', ({message}) => emit('websocketFailed', {id, message}))
      .on('close', code => emit('websocketClosed', {id, code}));
    sockets.set(id, socket);
  };

  const network = {
    waiting: 0,
    packets: 0,
    modules: {
      Networking: url ? {sendRequest} : {},
      WebSocketModule: url ? {connect, close: (_code, _reason, id) => sockets.get(id).close()} : {},
    },
    close: () => {
      sockets.forEach(socket => socket.terminate());
      agent.destroy();
    },
  };
  return network;
};
