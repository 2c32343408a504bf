import {defineLocalQuery, defineRemoteQuery} from './queries';

test.each([defineLocalQuery, defineRemoteQuery])(
  '%p refuses a name that is taken',
  defineQuery => {
    defineQuery('repeated');

    expect(() => defineQuery('repeated')).toThrow(
      'already-existing endpointName repeated',
    );
  },
);
