import {InjectedError} from './StorageFaults';

const HTML_PAGE = {contentType: 'text/html', body: '<html>Sign in</html>'};
const SERVER_ERROR = {
  status: 500,
  contentType: 'application/json',
  body: JSON.stringify({error: {code: 'server_error', message: 'injected'}}),
};

function dropConnection() {
  throw new InjectedError('Network request failed');
}

/** Each takes a function that delivers the request to the server, and returns what the phone receives. */
const FAULTS = {
  'dropped request': dropConnection,
  'dropped response': deliver => deliver().then(dropConnection),
  'duplicate request': async deliver =>
    (await Promise.all([deliver(), deliver()]))[1],
  'late duplicate request': (deliver, network) => {
    network.lateDeliveries.push(deliver);
    return deliver();
  },
  'request delivered after its timeout': (deliver, network) => {
    network.lateDeliveries.push(deliver);
    dropConnection();
  },
  'truncated response': async deliver => {
    const response = await deliver();
    return response.contentType.includes('json')
      ? {...response, body: response.body.subarray(0, 20)}
      : dropConnection();
  },
  'status 500 before the server': () => SERVER_ERROR,
  'status 504 after the server': async deliver => {
    await deliver();
    return {...HTML_PAGE, status: 504};
  },
  'captive portal page': (_deliver, {simulation}) => ({
    ...HTML_PAGE,
    status: simulation.random.drawElement([200, 200, 403, 404, 511]),
  }),
};

/** Carries the phones' requests to the server, and fails some of them. */
export class FaultyNetwork {
  /** @param {import('./Simulation').Simulation} simulation */
  constructor(simulation) {
    this.simulation = simulation;
    this.faultProbability = 0;
    this.isKillScheduled = false;
    this.phonesWithExpiredToken = new Set();
    this.lateDeliveries = [];
    /** Every push that the server answered with results, as `{phone, items, results}`. */
    this.pushes = [];
  }

  async sendRequest(request, phone) {
    const {random, server, statistics} = this.simulation;
    if (this.phonesWithExpiredToken.has(phone)) {
      request.headers.authorization = 'Bearer expired';
    }
    if (this.isKillScheduled && request.path === '/sync/push') {
      if (await server.killDuringPush(request)) {
        this.isKillScheduled = false;
        statistics.countFault('server killed mid-push');
      }
      dropConnection();
    }
    const deliver = () => this.deliverRequest(request, phone);
    const response = await (random.drawBoolean(this.faultProbability)
      ? this.injectFault(deliver)
      : deliver());
    if (request.path !== '/auth/refresh') {
      await this.simulation.interleaveStep(phone);
    } else if (response.body.includes('refreshToken')) {
      this.phonesWithExpiredToken.delete(phone);
    }
    return response;
  }

  injectFault(deliver) {
    const {random, statistics} = this.simulation;
    const name = random.drawElement(Object.keys(FAULTS));
    statistics.countFault(name);
    return FAULTS[name](deliver, this);
  }

  async deliverRequest(request, phone) {
    const {server, statistics, violations} = this.simulation;
    const response = await server.sendRequest(request);
    statistics.addCount('requests answered by the server');
    if (response.status >= 500) {
      violations.push(`${request.path} returned status ${response.status}`);
    } else if (request.path === '/sync/push' && response.status === 200) {
      const {items} = JSON.parse(request.body);
      const {results} = JSON.parse(response.body);
      this.pushes.push({phone, items, results});
    }
    return response;
  }
}
