import type { Services } from '../services';
import type { Carrier } from './carrier';
import { alertMessage } from './messages';
import { noteDeliveries } from './receipts';

export function pushCarrier(services: Services): Carrier {
  const { pushService } = services;
  return {
    way: 'push',
    limits: {
      perRequest: 100,
      inAll: { requestsAtOnce: 10, perSecond: 600 },
      forOne: { requestsAtOnce: 8, perSecond: 500 },
    },
    send: (letters) => pushService.send(letters.map(alertMessage)),
    afterwards: (results, sentAt) =>
      noteDeliveries(
        services,
        results.flatMap(({ to: { sessionId }, delivery }) => (sessionId ? [{ sessionId, sentAt, delivery }] : [])),
      ),
  };
}
