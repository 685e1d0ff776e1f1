import { cleanup } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { http } from '../../lib/services/apiClient';
import { useNoticeStore } from '../../lib/stores/noticeStore';
import { usePushStore } from '../../lib/stores/alerts/pushStore';
import { device, listen, resetDevice } from './device';
import { server, START } from './standInServer';

http.defaults.adapter = server.adapter;
AppState.addEventListener = (event, listener) => listen(`appState:${event}`, listener);
Object.defineProperty(AppState, 'currentState', { get: () => device.appState });

// Time passes only when a test moves it, with `pass` or by awaiting a `findBy` query.
beforeEach(() => {
  jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.clearAllMocks();
  resetDevice();
  server.reset();
  global.WebSocket = server.live.WebSocket;
  useNoticeStore.setState({ notices: [] });
  usePushStore.setState({ tapped: null });
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
});
