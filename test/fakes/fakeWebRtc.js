import { EventEmitter } from 'node:events';

/** As in react-native-webrtc, `stop` only disables a track and `release` frees the devices. */
export function createFakeStream(kinds) {
  const tracks = kinds.map((kind) => ({
    kind,
    enabled: true,
    stop() {
      this.enabled = false;
    },
    async applyConstraints(constraints) {
      this.constraints = constraints;
    },
  }));
  return {
    isReleased: false,
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(({ kind }) => kind === 'audio'),
    getVideoTracks: () => tracks.filter(({ kind }) => kind === 'video'),
    toURL: () => 'stream-tag',
    release() {
      this.isReleased = true;
    },
  };
}

export class FakePeerConnection {
  static instances = [];
  connectionState = 'new';
  events = new EventEmitter();
  senders = [];
  candidates = [];
  reports = [];

  constructor() {
    FakePeerConnection.instances.push(this);
  }

  addEventListener = (eventName, listener) => this.events.on(eventName, listener);
  addTransceiver = () => {};
  getSenders = () => this.senders;
  getStats = async () => new Map(this.reports.entries());
  createOffer = async ({ iceRestart }) => ({
    type: 'offer',
    sdp: iceRestart ? 'restart' : 'first',
  });
  createAnswer = async () => ({ type: 'answer', sdp: 'answer' });
  setLocalDescription = async () => {};
  close = () => this.setConnectionState('closed');

  addTrack(track) {
    const sender = {
      track,
      getParameters: () => ({ encodings: [{ active: true }] }),
      async setParameters({ encodings }) {
        [sender.encoding] = encodings;
      },
    };
    this.senders.push(sender);
  }

  async setRemoteDescription(description) {
    await Promise.resolve();
    this.remoteDescription = description;
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) throw new Error('remoteDescription is not set');
    this.candidates.push(candidate);
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.events.emit('connectionstatechange');
  }
}

/** A socket.io client. `receiveEvent` plays the server, and `sentEvents` records `emit`. */
export function createFakeSocket() {
  const events = new EventEmitter();
  const socket = {
    io: Object.assign(new EventEmitter(), { open() {} }),
    connected: false,
    sentEvents: [],
    on: (eventName, listener) => events.on(eventName, listener),
    off() {
      events.removeAllListeners();
      return socket;
    },
    emit: (eventName, payload) => socket.sentEvents.push({ eventName, payload }),
    connect() {
      socket.connected = true;
    },
    disconnect() {
      if (!socket.connected) return;
      socket.connected = false;
      events.emit('disconnect');
    },
    receiveEvent: (eventName, payload) => events.emit(eventName, payload),
  };
  return socket;
}
